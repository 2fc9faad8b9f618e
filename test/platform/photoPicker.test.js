import nativePicker from "expo-image-picker/src/ExponentImagePicker";
import { photoPicker } from "../../src/platform/photoPicker";

jest.mock("expo-image-picker/src/ExponentImagePicker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const createResult = (...uris) => ({
  canceled: false,
  assets: uris.map((uri) => ({ uri, width: 4032, height: 3024 })),
});

test("reports a permission that can no longer be asked for", async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: false,
  });

  expect(await photoPicker.requestCameraPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

test("reads the permission without asking", async () => {
  nativePicker.getCameraPermissionsAsync.mockResolvedValue({ status: "granted", granted: true, canAskAgain: true });

  expect(await photoPicker.getCameraPermission()).toEqual({ isGranted: true, canAskAgain: true });
});

test("takes a still picture", async () => {
  nativePicker.launchCameraAsync.mockResolvedValue(createResult("file:///cache/ImagePicker/a.jpg"));

  expect(await photoPicker.takePhoto()).toEqual(["file:///cache/ImagePicker/a.jpg"]);
  expect(nativePicker.launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ mediaTypes: ["images"] }));
});

test("picks several photos, up to maxCount", async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue(createResult("file:///a.heic", "file:///b.png"));

  expect(await photoPicker.pickPhotos({ maxCount: 20 })).toEqual(["file:///a.heic", "file:///b.png"]);
  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], allowsMultipleSelection: true, selectionLimit: 20 }),
  );
});

test("a cancelled picker gives no URIs", async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual([]);
});

test.each([
  ["ERR_USER_REJECTED_PERMISSIONS", "camera_denied"],
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "camera_unavailable"],
])("converts %s to %s", async (nativeCode, code) => {
  nativePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error("rejected"), { code: nativeCode }));

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ name: "AppError", code });
});

test.each([
  ["a pending result", createResult("file:///a.jpg"), ["file:///a.jpg"]],
  ["no pending result", null, []],
  ["a pending error", { code: "ERR_FAILED_TO_PICK_MEDIA", message: "failed" }, []],
])("reads %s", async (_description, result, expectedUris) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.takePendingPhotos()).toEqual(expectedUris);
});
