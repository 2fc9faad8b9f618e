import { createRandom } from "../map/farmlandLayout";

const WIDTH = 2000;
const HEIGHT = 1500;
const PALETTES = [
  { sky: ["#5b9bd8", "#dcecf5"], ground: ["#c9b56f", "#8f7a3a"], row: "#6f5d2b" },
  { sky: ["#7aa7cf", "#f6e3c5"], ground: ["#7fa352", "#36612b"], row: "#4a3b26" },
  { sky: ["#8b9db0", "#e6e9ea"], ground: ["#8a7354", "#4e3d2b"], row: "#6f9447" },
];

function fillGradient(context, colors, top, bottom) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, top, WIDTH, bottom - top);
}

function fillEllipse(context, color, x, y, radiusX, radiusY) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Resolves with a JPEG Blob of crop rows under a sky. The same integer `seed` gives the same picture. */
export function paintFieldPhoto(seed) {
  const random = createRandom(seed, 1);
  const palette = PALETTES[seed % PALETTES.length];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d");
  const horizonY = HEIGHT * (0.38 + 0.1 * random());
  const vanishingX = WIDTH * (0.3 + 0.4 * random());

  fillGradient(context, palette.sky, 0, horizonY);
  for (let index = 0; index < 16; index += 1) {
    fillEllipse(context, "#ffffff40", WIDTH * random(), horizonY * 0.7 * random(), 120 + 200 * random(), 36);
  }
  for (let index = 0; index < 70; index += 1) {
    fillEllipse(context, "#2c4a2e", WIDTH * random(), horizonY, 24 + 36 * random(), 16 + 50 * random());
  }
  fillGradient(context, palette.ground, horizonY, HEIGHT);
  context.fillStyle = `${palette.row}99`;
  for (let x = -4 * WIDTH; x < 5 * WIDTH; x += 330) {
    context.fill(new Path2D(`M${vanishingX + (x - vanishingX) * 0.08} ${horizonY}L${x} ${HEIGHT}h110Z`));
  }
  return canvas.convertToBlob({ type: "image/jpeg" });
}
