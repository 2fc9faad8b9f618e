import { uniq } from "es-toolkit";
import { createDefaultSettings, settingsSchema } from "../utils/schemas/settingsSchema";
import { createPersistedStore } from "./createPersistedStore";

const MAX_RECENT_AREA_UNITS = 5;

export function createSettingsStore({ storage, locales }) {
  return createPersistedStore({ name: "settings", storage, schema: settingsSchema }, (set) => ({
    ...createDefaultSettings(locales),

    /** Applies `changes` at once, and resolves with whether they were stored. */
    updateSettings: (changes) => set(changes),

    selectAreaUnit: (areaUnit) =>
      set(({ recentAreaUnits }) => ({
        areaUnit,
        recentAreaUnits: uniq([areaUnit, ...recentAreaUnits]).slice(0, MAX_RECENT_AREA_UNITS),
      })),

    setLocalUnitSize: (baseCode, sizeM2) =>
      set(({ unitSizes }) => ({ unitSizes: { ...unitSizes, [baseCode]: sizeM2 } })),
  }));
}
