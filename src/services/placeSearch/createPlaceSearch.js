import { uniqBy } from "es-toolkit";
import { listPlacesByName, listPlacesByPrefix, MAX_PLACE_COUNT } from "../../db/gazetteerRepository";
import { splitPlaceWords } from "../../utils/placeKeys";

const MAX_QUERY_LENGTH = 200;
const MAX_NAME_WORD_COUNT = 8;

function matchesLocality({ localityWords }, words) {
  const startsLocalityWord = (word) => ` ${localityWords}`.includes(` ${word}`);
  return words.every(startsLocalityWord) || startsLocalityWord(words.join(""));
}

/** Returns the place search over an open gazetteer `database`. */
export function createPlaceSearch(database) {
  /** Reads `words` as a whole name followed by its region or country, trying the longest name first. */
  async function listPlacesInLocality(words) {
    const places = [];
    for (let wordCount = Math.min(words.length - 1, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount--) {
      const namedPlaces = await listPlacesByName(database, words.slice(0, wordCount).join(""));
      places.push(...namedPlaces.filter((place) => matchesLocality(place, words.slice(wordCount))));
    }
    return places;
  }

  /** Resolves with up to 10 `{ name, locality, lat, lng }`, best first. */
  async function searchPlaces(query) {
    const words = query.length <= MAX_QUERY_LENGTH ? splitPlaceWords(query) : [];
    if (words.length === 0) {
      return [];
    }
    const places = await listPlacesByPrefix(database, words.join(""));
    if (places.length < MAX_PLACE_COUNT) {
      places.push(...(await listPlacesInLocality(words)));
    }
    return uniqBy(places, ({ id }) => id)
      .slice(0, MAX_PLACE_COUNT)
      .map(({ name, locality, lat, lng }) => ({ name, locality, lat, lng }));
  }

  return { searchPlaces };
}
