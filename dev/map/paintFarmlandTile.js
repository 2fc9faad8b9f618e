import { once } from "es-toolkit";
import { createRandom, createSection } from "./farmlandLayout";

// One section is one tile of this zoom, about 800 m at mid latitudes. Far zooms use larger sections.
const SECTION_ZOOM = 15;
const MAX_SECTION_LEVELS_PER_TILE = 3;
const NOISE_SIZE = 64;

// Each layer is [side in sections, opacity], from soil moisture down to grain.
const NOISE_LAYERS = [
  [4, 0.3],
  [1, 0.2],
  [1 / 4, 0.13],
  [1 / 16, 0.1],
  [1 / 64, 0.08],
];

const PALETTES = {
  satellite: {
    verge: "#4d5c37",
    water: "#2f4f50",
    shore: "#8b8a66",
    tree: "#233b22",
    yard: "#8d876d",
    road: "#b9ae92",
  },
  standard: { verge: "#c9e4c5", water: "#9cd3f0", shore: "#9cd3f0", tree: "#b4dbb0", yard: "#f1eee6", road: "#ffffff" },
};
PALETTES.hybrid = { ...PALETTES.satellite, road: "#f4f1e4" };

const getNoiseImage = once(() => {
  const canvas = new OffscreenCanvas(NOISE_SIZE, NOISE_SIZE);
  const image = new ImageData(NOISE_SIZE, NOISE_SIZE);
  const random = createRandom(1, 2);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    image.data.fill(random() * 255, offset, offset + 3);
    image.data[offset + 3] = 255;
  }
  canvas.getContext("2d").putImageData(image, 0, 0);
  return canvas;
});

function fillRectangle(context, { x, y, width, height }, color, inset = 0) {
  context.fillStyle = color;
  context.fillRect(x + inset, y + inset, width - 2 * inset, height - 2 * inset);
}

function paintCropRows(context, field) {
  const isHorizontal = field.width > field.height;
  const extent = isHorizontal ? field.height : field.width;
  const thickness = field.rowSpacing / 3;
  for (let offset = field.rowSpacing; offset < extent - field.rowSpacing; offset += field.rowSpacing) {
    const row = isHorizontal ? { y: field.y + offset, height: thickness } : { x: field.x + offset, width: thickness };
    fillRectangle(context, { ...field, ...row }, "#00000014");
  }
}

function paintPond(context, pond, palette) {
  context.beginPath();
  pond.forEach(({ x, y }) => context.lineTo(x, y));
  context.closePath();
  Object.assign(context, { strokeStyle: palette.shore, fillStyle: palette.water, lineWidth: 0.014 });
  context.stroke();
  context.fill();
}

function paintSection(context, { fields, trees, pond, farmyard }, mapType) {
  const palette = PALETTES[mapType];
  fillRectangle(context, { x: 0, y: 0, width: 1, height: 1 }, palette.verge);
  for (const field of fields) {
    fillRectangle(context, field, mapType === "standard" ? "#dcefd6" : field.color, 0.002);
    if (mapType !== "standard") {
      paintCropRows(context, field);
    }
  }
  if (pond) {
    paintPond(context, pond, palette);
  }
  if (farmyard) {
    fillRectangle(context, farmyard.yard, palette.yard);
    for (const building of farmyard.buildings) {
      fillRectangle(context, building, building.color);
      fillRectangle(context, { ...building, height: building.height / 2 }, "#00000030");
    }
  }
  context.fillStyle = palette.tree;
  for (const { x, y, radius } of trees) {
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  fillRectangle(context, { x: 0, y: 0, width: 1, height: 0.007 }, palette.road);
  fillRectangle(context, { x: 0, y: 0, width: 0.004, height: 1 }, palette.road);
}

function paintNoise(context, { west, north, sectionsPerTile }) {
  const { width } = context.canvas;
  const pixelsPerSection = width / sectionsPerTile;
  context.resetTransform();
  context.globalCompositeOperation = "soft-light";
  for (const [side, opacity] of NOISE_LAYERS) {
    const pattern = context.createPattern(getNoiseImage(), "repeat");
    const offset = [west, north].map((position) => -(position % side) * pixelsPerSection);
    pattern.setTransform(new DOMMatrix().translate(...offset).scale((side * pixelsPerSection) / NOISE_SIZE));
    Object.assign(context, { fillStyle: pattern, globalAlpha: opacity });
    context.fillRect(0, 0, width, width);
  }
}

/** Paints the tile `{ z, x, y }` of an endless farmland onto a square canvas. */
export function paintFarmlandTile(canvas, { z, x, y }, mapType) {
  const context = canvas.getContext("2d");
  const sectionsPerTile = 2 ** Math.min(SECTION_ZOOM - z, MAX_SECTION_LEVELS_PER_TILE);
  const scale = canvas.width / sectionsPerTile;
  const west = x * sectionsPerTile;
  const north = y * sectionsPerTile;
  for (let column = Math.floor(west); column < west + sectionsPerTile; column += 1) {
    for (let row = Math.floor(north); row < north + sectionsPerTile; row += 1) {
      context.setTransform(scale, 0, 0, scale, (column - west) * scale, (row - north) * scale);
      paintSection(context, createSection(column, row), mapType);
    }
  }
  if (mapType !== "standard") {
    paintNoise(context, { west, north, sectionsPerTile });
  }
}
