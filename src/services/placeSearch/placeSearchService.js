import { createPlaceSearch } from "./createPlaceSearch";

/**
 * Returns `{ searchPlaces(query) }` over the bundled gazetteer, which the first search opens. An implementation that
 * uses the network instead rejects with the code "search_unreachable" while it has no connection.
 */
export function createPlaceSearchService({ platform }) {
  let placeSearchPromise = null;

  async function openPlaceSearch() {
    try {
      return createPlaceSearch(await platform.openGazetteer());
    } catch (error) {
      placeSearchPromise = null;
      throw error;
    }
  }

  return {
    async searchPlaces(query) {
      placeSearchPromise ??= openPlaceSearch();
      return (await placeSearchPromise).searchPlaces(query);
    },
  };
}
