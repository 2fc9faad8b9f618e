import { v4 as createUuid } from "uuid";

/**
 * `queuePhoto(bytes)` adds to what the camera or the gallery returns next; with nothing queued the user cancels.
 * `queuePendingPhoto(bytes)` is a result that Android kept for a destroyed app. `cameraPermission` is "undetermined",
 * "granted" or "denied", and `permissionAnswer` is what the user answers when asked.
 */
export function createFakePhotoPicker(fileSystem) {
  const queuedPhotos = [];
  const pendingPhotos = [];

  async function writeCachedCopy(bytes) {
    const uri = `${fileSystem.cacheDirectoryUri}ImagePicker/${createUuid()}.jpeg`;
    await fileSystem.writeBytes(uri, bytes);
    return uri;
  }

  const takeQueuedPhotos = (queue, maxCount) => Promise.all(queue.splice(0, maxCount).map(writeCachedCopy));

  const picker = {
    getCameraPermission: async () => ({
      isGranted: picker.cameraPermission === "granted",
      canAskAgain: picker.cameraPermission !== "denied",
    }),
    requestCameraPermission() {
      if (picker.cameraPermission === "undetermined") {
        picker.cameraPermission = picker.permissionAnswer;
      }
      return picker.getCameraPermission();
    },
    takePhoto: () => takeQueuedPhotos(queuedPhotos, 1),
    pickPhotos: ({ maxCount }) => takeQueuedPhotos(queuedPhotos, maxCount),
    takePendingPhotos: () => takeQueuedPhotos(pendingPhotos, Infinity),

    cameraPermission: "undetermined",
    permissionAnswer: "granted",
    queuePhoto: (bytes) => void queuedPhotos.push(bytes),
    queuePendingPhoto: (bytes) => void pendingPhotos.push(bytes),
  };
  return picker;
}
