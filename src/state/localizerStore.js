import { createStore } from "zustand";
import { createLocalizer } from "../i18n/createLocalizer";
import { chooseFormatLocale } from "../utils/languages";

const LOCALIZER_SETTINGS = ["language", "areaUnit", "unitSizes", "lengthUnit", "coordFormat"];

/** Creates a store whose state is the localizer for the current settings. */
export function createLocalizerStore(settingsStore, locales) {
  const createState = (settings) => createLocalizer(settings, chooseFormatLocale(settings.language, locales));
  const store = createStore(() => createState(settingsStore.getState()));

  settingsStore.subscribe((settings, previousSettings) => {
    if (LOCALIZER_SETTINGS.some((key) => settings[key] !== previousSettings[key])) {
      store.setState(createState(settings), true);
    }
  });
  return store;
}
