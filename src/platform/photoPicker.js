import * as ImagePicker from "expo-image-picker";
import { AppError } from "../utils/AppError";

const IMAGE_OPTIONS = { mediaTypes: ["images"], exif: false };

// Android 9 and earlier also ask for storage access when the camera opens, and reject the call when it is refused.
const CAMERA_ERROR_CODES = {
  ERR_USER_REJECTED_PERMISSIONS: "camera_denied",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "camera_unavailable",
};

const convertPermission = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });

const listAssetUris = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

function throwCameraError(error) {
  const code = CAMERA_ERROR_CODES[error.code];
  throw code ? new AppError(code, `launchCameraAsync failed with ${error.code}`, { cause: error }) : error;
}

/** The pickers resolve with the URIs of copies in the cache directory, and with none when the user cancels. */
export const photoPicker = {
  getCameraPermission: () => ImagePicker.getCameraPermissionsAsync().then(convertPermission),
  requestCameraPermission: () => ImagePicker.requestCameraPermissionsAsync().then(convertPermission),
  takePhoto: () => ImagePicker.launchCameraAsync(IMAGE_OPTIONS).then(listAssetUris, throwCameraError),

  /** Opens the system's photo picker, which needs no permission. */
  pickPhotos: ({ maxCount }) =>
    ImagePicker.launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    }).then(listAssetUris),

  /** Returns, once, the result of a picker that was open when Android destroyed the app. */
  takePendingPhotos: () => ImagePicker.getPendingResultAsync().then(listAssetUris),
};
