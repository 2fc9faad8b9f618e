// Draws the icon, the adaptive icon's layers, the splash mark and the in-app logo into assets/.
const path = require("node:path");
const sharp = require("sharp");

const ASSET_DIRECTORY = path.join(__dirname, "..", "assets");
const CANVAS_SIZE = 1024;

// A plot seen from above, whose furrows form an H.
const CORNERS = [
  [236, 268],
  [770, 204],
  [836, 690],
  [520, 836],
  [196, 738],
];
const LETTER_PATH = "M404 392V648M620 392V648M404 520H620";

const BACKGROUND = `
  <linearGradient id="gradient" x2="1" y2="1"><stop stop-color="#1D4ED8"/><stop offset="1" stop-color="#0E7490"/></linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#gradient)"/>`;

function drawMark({ scale, outlineColor = "#FBBF24" }) {
  const vertices = CORNERS.map(
    ([x, y]) => `<circle cx="${x}" cy="${y}" r="44" fill="${outlineColor}" stroke="#FFFFFF" stroke-width="20"/>`,
  );
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `
    <g transform="translate(${offset} ${offset}) scale(${scale})" stroke-linejoin="round" stroke-linecap="round">
      <polygon points="${CORNERS.join(" ")}" fill="#FFFFFF" fill-opacity="0.14" stroke="${outlineColor}" stroke-width="32"/>
      <path d="${LETTER_PATH}" stroke="#FFFFFF" stroke-width="72"/>
      ${vertices.join("")}
    </g>`;
}

// Android masks an adaptive icon to a circle that is about 61% of its width.
const IMAGES = [
  { fileName: "icon.png", content: BACKGROUND + drawMark({ scale: 1 }) },
  { fileName: "logo.png", content: BACKGROUND + drawMark({ scale: 1 }), size: 216 },
  { fileName: "adaptive-background.png", content: BACKGROUND },
  { fileName: "adaptive-foreground.png", content: drawMark({ scale: 0.66 }) },
  { fileName: "adaptive-monochrome.png", content: drawMark({ scale: 0.66, outlineColor: "#FFFFFF" }) },
  { fileName: "splash.png", content: drawMark({ scale: 1 }) },
];

for (const { fileName, content, size = CANVAS_SIZE } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  sharp(Buffer.from(svg)).resize(size).png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}
