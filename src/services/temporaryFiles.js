import { v4 as createUuid } from "uuid";

// Android's share sheet returns while the receiving app may still have to open the file, for an upload for example.
export const SHARED_FILE_LIFETIME_MS = 15 * 60 * 1000;

// Where expo-document-picker, expo-image-manipulator and expo-print put a file before the app moves it.
const NATIVE_OUTPUT_DIRECTORY_PATHS = ["DocumentPicker/", "ImageManipulator/", "Print/"];

const getWorkDirectoryUri = (fileSystem) => `${fileSystem.cacheDirectoryUri}temporary/`;
const getSharedDirectoryUri = (fileSystem) => `${fileSystem.cacheDirectoryUri}shared/`;
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf("/") + 1);

/** Returns the URI of `fileName` in a directory of its own. Pass it to `deleteTemporaryFile` or `shareTemporaryFile`. */
export function createTemporaryFileUri(fileSystem, fileName) {
  return `${getWorkDirectoryUri(fileSystem)}${createUuid()}/${encodeURIComponent(fileName)}`;
}

/** Never rejects: what cannot be deleted now is deleted at the next start. */
export async function deleteTemporaryFile(fileSystem, uri) {
  const isTemporary = uri.startsWith(getWorkDirectoryUri(fileSystem));
  await Promise.allSettled([fileSystem.deleteEntry(isTemporary ? getParentUri(uri) : uri)]);
}

/** Opens the document picker, and resolves with null or the `{ uri, name, size }` of a temporary copy. */
export async function pickTemporaryFile({ documentPicker, fileSystem }) {
  const pickedFile = await documentPicker.pickFile();
  if (!pickedFile) {
    return null;
  }
  const uri = createTemporaryFileUri(fileSystem, "picked");
  try {
    await fileSystem.moveFile(pickedFile.uri, uri);
  } catch (error) {
    await deleteTemporaryFile(fileSystem, pickedFile.uri);
    throw error;
  }
  return { ...pickedFile, uri };
}

/** Deletes the files that were shared at least SHARED_FILE_LIFETIME_MS ago. Never rejects. */
export async function deleteExpiredSharedFiles(fileSystem) {
  const directoryUri = getSharedDirectoryUri(fileSystem);
  const names = await fileSystem.listDirectory(directoryUri).catch(() => []);
  // The absolute value also expires a file after the clock was set back.
  const expiredNames = names.filter((name) => Math.abs(Date.now() - parseInt(name, 10)) >= SHARED_FILE_LIFETIME_MS);
  await Promise.allSettled(expiredNames.map((name) => fileSystem.deleteEntry(`${directoryUri}${name}/`)));
}

/** Hands the temporary file `uri` to the share sheet. The file is moved, and stays readable until it expires. */
export async function shareTemporaryFile({ fileSystem, shareSheet }, { uri, mimeType, title }) {
  const directoryUri = `${getSharedDirectoryUri(fileSystem)}${Date.now()}-${createUuid()}/`;
  const sharedUri = directoryUri + uri.slice(getParentUri(uri).length);
  await deleteExpiredSharedFiles(fileSystem);
  try {
    await fileSystem.moveFile(uri, sharedUri);
    await shareSheet.shareFile({ uri: sharedUri, mimeType, title });
  } catch (error) {
    await deleteTemporaryFile(fileSystem, directoryUri);
    throw error;
  } finally {
    await deleteTemporaryFile(fileSystem, uri);
  }
}

/** Deletes what earlier runs of the app left behind. Call it at start-up, before any work begins. Never rejects. */
export async function deleteLeftoverTemporaryFiles(fileSystem) {
  const directoryUris = [
    getWorkDirectoryUri(fileSystem),
    ...NATIVE_OUTPUT_DIRECTORY_PATHS.map((path) => fileSystem.cacheDirectoryUri + path),
  ];
  await Promise.allSettled(directoryUris.map((uri) => fileSystem.deleteEntry(uri)));
  await deleteExpiredSharedFiles(fileSystem);
}
