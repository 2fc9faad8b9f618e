import { v4 as createUuid } from "uuid";
import { simulation } from "../simulation";
import { chooseBrowserFile } from "./chooseBrowserFile";
import { paintFieldPhoto } from "./paintFieldPhoto";

/** The camera paints a picture, and the gallery is the browser's file chooser. */
export function createPreviewPhotoPicker(fileSystem) {
  let takenPhotoCount = 0;

  async function writeCachedCopy(blob) {
    const uri = `${fileSystem.cacheDirectoryUri}ImagePicker/${createUuid()}`;
    await fileSystem.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  }

  async function getCameraPermission() {
    const isGranted = simulation.getState().cameraPermission === "granted";
    return { isGranted, canAskAgain: isGranted };
  }

  return {
    getCameraPermission,
    requestCameraPermission: getCameraPermission,
    takePhoto: async () => [await writeCachedCopy(await paintFieldPhoto(takenPhotoCount++))],
    async pickPhotos() {
      const file = await chooseBrowserFile("image/*");
      return file ? [await writeCachedCopy(file)] : [];
    },
    takePendingPhotos: async () => [],
  };
}
