import sharp from "sharp";

const GPS_EXIF = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 1/1 23/1" } };

/** Returns a JPEG as a camera writes it: with a position in its EXIF, and with an EXIF `orientation`. */
export async function createJpegBytes({ width = 64, height = 48, color = "#4a6d39", orientation = 1 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return new Uint8Array(await image.withMetadata({ orientation }).withExifMerge(GPS_EXIF).jpeg().toBuffer());
}

/** Attaches a photo through the photo service. `imageOptions` go to `createJpegBytes`. */
export async function addTestPhoto({ platform, services }, measurementId, imageOptions) {
  platform.photoPicker.queuePhoto(await createJpegBytes(imageOptions));
  const [photo] = await services.photos.addPickedPhotos(measurementId, await platform.photoPicker.takePhoto());
  return photo;
}

/** Lists the stored photos, and any copy that the picker or the encoder has left in the cache. */
export function listPhotoFileUris({ platform: { fileSystem } }) {
  return fileSystem.listFileUris().filter((uri) => /\/(photos|ImagePicker|ImageManipulator)\//.test(uri));
}
