import AsyncStorage from "@react-native-async-storage/async-storage";
import { createBilling } from "./billing";
import { clipboard } from "./clipboard";
import { readConfig } from "./config";
import { createDevice } from "./device";
import { documentPicker } from "./documentPicker";
import { fileSystem } from "./fileSystem";
import { openGazetteer } from "./gazetteer";
import { haptics } from "./haptics";
import { imageManipulator } from "./imageManipulator";
import { keepAwake } from "./keepAwake";
import { location } from "./location";
import { MapSurface } from "./map/MapSurface";
import { network } from "./network";
import { openDatabase } from "./openDatabase";
import { pdfRenderer } from "./pdfRenderer";
import { photoPicker } from "./photoPicker";
import { shareSheet } from "./shareSheet";
import { viewCapture } from "./viewCapture";

/** Returns the adapters over the phone's native modules. The entry point adds `AdBanner`. */
export function createNativePlatform() {
  return {
    MapSurface,
    billing: createBilling(),
    clipboard,
    config: readConfig(),
    device: createDevice(),
    documentPicker,
    fileSystem,
    haptics,
    imageManipulator,
    keepAwake,
    keyValueStorage: AsyncStorage,
    location,
    network,
    openDatabase,
    openGazetteer,
    pdfRenderer,
    photoPicker,
    shareSheet,
    viewCapture,
  };
}
