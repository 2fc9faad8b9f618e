import { uniqBy } from "es-toolkit";
import * as v from "valibot";
import { createPersistedStore } from "./createPersistedStore";

const MAX_RECENT_PLACE_COUNT = 8;

const placeSchema = v.object({
  name: v.optional(v.string()),
  locality: v.optional(v.string()),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
const schema = v.object({ recentPlaces: v.array(placeSchema) });

/** Holds the results that the user chose, newest first. A typed coordinate has no `name`. */
export function createSearchHistoryStore({ storage }) {
  return createPersistedStore({ name: "searchHistory", storage, schema }, (set) => ({
    recentPlaces: [],

    addRecentPlace: (place) =>
      set(({ recentPlaces }) => ({
        recentPlaces: uniqBy([place, ...recentPlaces], ({ lat, lng }) => `${lat},${lng}`).slice(
          0,
          MAX_RECENT_PLACE_COUNT,
        ),
      })),

    clearRecentPlaces: () => set({ recentPlaces: [] }),
  }));
}
