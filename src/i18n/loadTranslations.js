import { merge } from "es-toolkit";
import commonStrings from "./locales/en/common.json";
import mapStrings from "./locales/en/map.json";
import fieldStrings from "./locales/en/field.json";
import libraryStrings from "./locales/en/library.json";
import importStrings from "./locales/en/import.json";
import premiumStrings from "./locales/en/premium.json";
import exportStrings from "./locales/en/export.json";
import tilesStrings from "./locales/en/tiles.json";
import splitStrings from "./locales/en/split.json";
import backupStrings from "./locales/en/backup.json";

export function loadTranslations() {
  return [
    commonStrings,
    mapStrings,
    fieldStrings,
    libraryStrings,
    importStrings,
    premiumStrings,
    exportStrings,
    tilesStrings,
    splitStrings,
    backupStrings,
  ].reduce(merge, {});
}
