import { screen } from "@testing-library/react-native";
import { createJpegBytes } from "../support/photos";
import { pressControl, renderApp, restartApp } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

test("acceptance 6: a photo is still attached after a restart", async () => {
  const app = await renderApp();
  const { id } = await app.services.library.createMeasurement({ name: "North field", points: SQUARE_100_M });
  await app.navigate("Detail", { measurementId: id });
  app.platform.photoPicker.queuePhoto(await createJpegBytes());
  await pressControl("Camera");
  await screen.findByText("Added 1 photo");

  const restartedApp = await restartApp(app);
  await restartedApp.navigate("Detail", { measurementId: id });

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  const [photo] = await restartedApp.services.photos.listPhotos(id);
  expect(await app.platform.fileSystem.getFileSize(photo.uri)).toBeGreaterThan(0);
});
