import { loadSampleData, navigateTo, pressByKey, translate } from "../e2e/preview";
import { captureScreen, test } from "./capture";

const findRow = (page, name, role = "button") => page.getByRole(role, { name: new RegExp(`^${name},`) });

test("empty library", async ({ page }) => {
  await navigateTo(page, "Library");
  await captureScreen(page, "library-empty");

  await pressByKey(page, "library.newProject");
  await pressByKey(page, "library.create");
  await captureScreen(page, "library-name-error");

  await page.getByRole("textbox").fill("River farm");
  await pressByKey(page, "library.create");
  await captureScreen(page, "library-project-empty");
});

test("library", async ({ page }) => {
  await loadSampleData(page);
  await navigateTo(page, "Library");
  await captureScreen(page, "library");

  await page.getByRole("searchbox").fill("lake");
  await captureScreen(page, "library-search");
  await pressByKey(page, "common.clearText");

  await findRow(page, "Lakeside lease").click();
  await captureScreen(page, "library-project");

  await pressByKey(page, "common.more");
  await pressByKey(page, "library.deleteProject");
  await captureScreen(page, "library-delete-project");
});

test("folder", async ({ page }) => {
  const [{ folderId }] = await loadSampleData(page);
  await navigateTo(page, "Folder", { folderId });
  await captureScreen(page, "library-folder");

  await page.getByRole("searchbox").fill("vineyard");
  await captureScreen(page, "library-no-matches");
  await pressByKey(page, "common.clearText");

  await pressByKey(page, "common.more");
  await captureScreen(page, "library-folder-menu");
  await pressByKey(page, "library.select");
  await findRow(page, "North field", "checkbox").click();
  await captureScreen(page, "library-selection");

  await pressByKey(page, "common.edit");
  await pressByKey(page, "library.changeColor");
  await captureScreen(page, "library-color");
  await pressByKey(page, "common.close");

  await pressByKey(page, "library.move");
  await captureScreen(page, "library-move");
  await pressByKey(page, "common.close");
  await pressByKey(page, "common.cancel");

  await pressByKey(page, "library.showOnMap");
  await page.getByText(await translate(page, "libraryMap.hint")).waitFor();
  await captureScreen(page, "library-map");
});
