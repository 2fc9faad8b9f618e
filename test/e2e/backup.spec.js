import { chooseBackup, downloadBackup } from "./backupFiles";
import { expect, loadSampleData, navigateTo, openPreview, pressByKey, test } from "./preview";

function deleteAllProjects(page) {
  return page.evaluate(async () => {
    const { library } = window.preview.services;
    for (const { id } of await library.listProjectTree()) {
      await library.deleteScope({ projectId: id });
    }
  });
}

function loadPhotoWidths(page, measurementId) {
  return page.evaluate(async (id) => {
    const photos = await window.preview.services.photos.listPhotos(id);
    const images = photos.map(({ uri }) => Object.assign(new Image(), { src: uri }));
    await Promise.all(images.map((image) => image.decode()));
    return images.map(({ naturalWidth }) => naturalWidth);
  }, measurementId);
}

test("a downloaded backup restores photos that load after a reload, offline", async ({ page, context }) => {
  await openPreview(page);
  const [field] = await loadSampleData(page);
  const photoWidths = await loadPhotoWidths(page, field.id);
  await navigateTo(page, "Backup");
  const file = await downloadBackup(page);
  await deleteAllProjects(page);

  await chooseBackup(page, file);
  await pressByKey(page, "restore.merge.action");
  await expect(page.getByText(/measurements restored/)).toBeVisible();
  await openPreview(page);
  await context.setOffline(true);

  expect(photoWidths).toHaveLength(2);
  expect(await loadPhotoWidths(page, field.id)).toEqual(photoWidths);
});
