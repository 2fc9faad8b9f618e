import { pick, pickBy } from "es-toolkit";
import * as v from "valibot";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * Creates a store whose fields named in the valibot object `schema` are kept in `storage` under `name`.
 * A stored field that is damaged keeps its initial value. `createStores` awaits `store.persist.rehydrate()`.
 */
export function createPersistedStore({ name, storage, schema }, createState) {
  const isValidField = (value, key) => Object.hasOwn(schema.entries, key) && v.is(schema.entries[key], value);

  return createStore(
    persist(createState, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      partialize: (state) => pick(state, Object.keys(schema.entries)),
      merge: (storedState, initialState) => ({ ...initialState, ...pickBy({ ...storedState }, isValidField) }),
    }),
  );
}
