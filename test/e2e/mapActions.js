import { expect, navigateTo, pressByKey, translate } from "./preview";

/** Resolves with the position of the crosshair, midway between the top bar and the panel. */
async function getMapCenter(page) {
  const searchBox = await page.getByRole("button", { name: await translate(page, "map.search") }).boundingBox();
  const figureBox = await page.getByTestId("main-figure").boundingBox();
  return { x: page.viewportSize().width / 2, y: (searchBox.y + searchBox.height + figureBox.y) / 2 };
}

/** Clicks the map at each `[x, y]` offset from its center, in screen points. */
export async function tapOffsets(page, offsets) {
  // A closing sheet still takes clicks in a browser.
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
  await page.getByTestId("map-surface").waitFor();
  const center = await getMapCenter(page);
  for (const [offsetX, offsetY] of offsets) {
    await page.mouse.click(center.x + offsetX, center.y + offsetY);
  }
}

/** Reads the panel's figure in an English locale. */
export async function readMainFigure(page) {
  return Number((await page.getByTestId("main-figure").textContent()).replaceAll(",", ""));
}

export async function getVertexHandle(page, number) {
  return page.getByRole("button", { name: await translate(page, "map.vertex.label", { number }), exact: true });
}

/** Presses a handle and moves the pointer, without releasing it. */
export async function holdAndMove(page, handle, [offsetX, offsetY]) {
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
}

export async function chooseTool(page, key, role) {
  await pressByKey(page, "common.more");
  await pressByKey(page, key, { role });
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
}

export async function saveDrawing(page, name) {
  await pressByKey(page, "common.save");
  await page.getByRole("textbox", { name: await translate(page, "common.name") }).fill(name);
  await pressByKey(page, "common.save");
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

export function showCamera(page, camera) {
  return navigateTo(page, "Map", { camera });
}
