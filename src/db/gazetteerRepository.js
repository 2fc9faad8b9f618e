// Queries of the read-only gazetteer, whose tables are described in scripts/gazetteer/writeGazetteer.js.

export const MAX_PLACE_COUNT = 10;

/** Ranks the places with a name that starts with $key: exact names first, then by score. Scores are below 1000. */
export const RANK_PREFIX_SQL = `
  SELECT place_id, MAX(score + 1000 * (name_key = $key)) AS rank
  FROM place_names
  WHERE name_key >= $key AND name_key < $key || char(0x10FFFF)
  GROUP BY place_id
  ORDER BY rank DESC, place_id
  LIMIT ${MAX_PLACE_COUNT}`;

function createPlaceQuery(matchesSql) {
  return `
    SELECT places.id, name, locality, locality_words AS localityWords, lat_e5 / 1e5 AS lat, lng_e5 / 1e5 AS lng
    FROM (${matchesSql}) AS matches
    JOIN places ON places.id = place_id
    JOIN localities ON localities.id = locality_id
    ORDER BY rank DESC, place_id`;
}

const COMMON_PREFIX_QUERY = createPlaceQuery("SELECT place_id, rank FROM common_prefixes WHERE prefix = $key");
const PREFIX_QUERY = createPlaceQuery(RANK_PREFIX_SQL);
const EXACT_NAME_QUERY = createPlaceQuery("SELECT place_id, score AS rank FROM place_names WHERE name_key = $key");

/** Returns the best MAX_PLACE_COUNT places that have a name whose key starts with `key`. */
export async function listPlacesByPrefix(database, key) {
  const precomputedPlaces = await database.getAllAsync(COMMON_PREFIX_QUERY, { $key: key });
  return precomputedPlaces.length > 0 ? precomputedPlaces : database.getAllAsync(PREFIX_QUERY, { $key: key });
}

/** Returns every place that has a name with exactly this key, best first. */
export function listPlacesByName(database, key) {
  return database.getAllAsync(EXACT_NAME_QUERY, { $key: key });
}
