import AsyncStorage from "@react-native-async-storage/async-storage";
import { asyncNoop, noop } from "es-toolkit";
import { version } from "../package.json";
import { clipboard } from "../src/platform/clipboard";
import { createDevelopmentBilling } from "./fakeBilling";
import { LeafletMapSurface } from "./map/LeafletMapSurface";
import { fetchDirectoryZoomRange } from "./map/localTiles";
import { PlaceholderAdBanner } from "./PlaceholderAdBanner";
import { openPreviewDatabase } from "./standIns/database";
import { createPreviewDevice } from "./standIns/device";
import { createPreviewDocumentPicker } from "./standIns/documentPicker";
import { createPreviewFileSystem } from "./standIns/fileSystem";
import { openPreviewGazetteer } from "./standIns/gazetteer";
import { createPreviewImageManipulator } from "./standIns/imageManipulator";
import { createPreviewLocation } from "./standIns/location";
import { createPreviewNetwork, PREVIEW_HIGH_DETAIL_SOURCE } from "./standIns/network";
import { createPreviewPdfRenderer } from "./standIns/pdfRenderer";
import { createPreviewPhotoPicker } from "./standIns/photoPicker";
import { createPreviewShareSheet } from "./standIns/shareSheet";
import { createPreviewViewCapture } from "./standIns/viewCapture";

/** SQLite, AsyncStorage and the clipboard are the real libraries' web builds; the rest are stand-ins. */
export async function createPreviewPlatform() {
  const fileSystem = await createPreviewFileSystem();
  const directoryZoomRange = await fetchDirectoryZoomRange();

  function MapSurface(props) {
    return <LeafletMapSurface directoryZoomRange={directoryZoomRange} {...props} />;
  }

  return {
    AdBanner: PlaceholderAdBanner,
    MapSurface,
    billing: createDevelopmentBilling(),
    clipboard,
    config: { appVersion: version, highDetailSource: PREVIEW_HIGH_DETAIL_SOURCE },
    device: createPreviewDevice(),
    documentPicker: createPreviewDocumentPicker(fileSystem),
    fileSystem,
    haptics: { playTap: noop, playSelection: noop, playSuccess: noop, playError: noop },
    imageManipulator: createPreviewImageManipulator(fileSystem),
    keepAwake: { activate: asyncNoop, deactivate: asyncNoop },
    keyValueStorage: AsyncStorage,
    location: createPreviewLocation(),
    network: createPreviewNetwork(),
    openDatabase: openPreviewDatabase,
    openGazetteer: openPreviewGazetteer,
    pdfRenderer: createPreviewPdfRenderer(fileSystem),
    photoPicker: createPreviewPhotoPicker(fileSystem),
    shareSheet: createPreviewShareSheet(fileSystem),
    viewCapture: createPreviewViewCapture(fileSystem),
  };
}
