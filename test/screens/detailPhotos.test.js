import { act, screen, waitFor } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { answerDialog, renderDetail } from "../support/library";
import { createJpegBytes, listPhotoFileUris } from "../support/photos";
import { pressControl, restartApp } from "../support/renderApp";

async function addFromGallery({ platform }, photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    platform.photoPicker.queuePhoto(await createJpegBytes());
  }
  await pressControl("Gallery");
  await screen.findByRole("button", { name: `Photo 1 of ${photoCount}` });
}

test("a denied camera is explained, disables only itself, and returns once it is allowed in settings", async () => {
  const app = await renderDetail();
  const { photoPicker, device } = app.platform;
  photoPicker.permissionAnswer = "denied";

  await pressControl("Camera");
  await pressControl("Open settings");

  expect(screen.getAllByText(/^Hektami needs the camera/)).not.toEqual([]);
  expect(device.systemSettingsOpenCount).toBe(1);
  expect(screen.getByRole("button", { name: "Camera" })).toBeDisabled();
  await addFromGallery(app, 1);

  photoPicker.cameraPermission = "granted";
  await act(async () => device.setForeground(true));
  await waitFor(() => expect(screen.getByRole("button", { name: "Camera" })).toBeEnabled());
});

test("the viewer pages through the photos, deletes them, and closes after the last", async () => {
  const app = await renderDetail();
  await addFromGallery(app, 2);
  await pressControl("Photo 1 of 2");
  await pressControl("Next photo");
  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();

  await pressControl("Delete photo");
  await answerDialog("Delete this photo?", "Delete");
  await screen.findByText("Photo 1 of 1");
  await pressControl("Delete photo");
  await answerDialog("Delete this photo?", "Delete");

  await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe("Detail"));
  expect(listPhotoFileUris(app)).toEqual([]);
});

test("Detail reopens with the photo when Android destroyed the app behind the camera", async () => {
  const app = await renderDetail();
  app.platform.photoPicker.takePhoto = () => new Promise(noop);
  await act(async () => void app.stores.library.getState().takePhoto(app.measurement.id));
  app.platform.photoPicker.queuePendingPhoto(await createJpegBytes());

  await restartApp(app);

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
});
