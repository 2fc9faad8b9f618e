export const FIXED_PLACES = [
  { name: "Jamestown", locality: "North Dakota, United States", lat: 46.91054, lng: -98.70844 },
  { name: "Jamestown", locality: "South Australia, Australia", lat: -33.20529, lng: 138.60503 },
];

/** Records each query in `queries`, and answers with `respond(query)`, which is FIXED_PLACES by default. */
export function createFakePlaceSearch(respond = async () => FIXED_PLACES) {
  const queries = [];
  return {
    queries,
    searchPlaces(query) {
      queries.push(query);
      return respond(query);
    },
  };
}
