const path = require("node:path");
const { COLORS, MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET_SIZE, RADII } = require("./src/utils/theme");

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48];

function createFontSize(sizePt, lineHeightPt, letterSpacing = "0px") {
  return [`${sizePt / 16}rem`, { lineHeight: `${lineHeightPt / 16}rem`, letterSpacing }];
}

// Only text is sized in rem, so that a larger root font size in the preview scales what a phone's text size scales.
module.exports = {
  content: ["App.js", "src/**/*.js", "dev/*.js"].map((pattern) => path.join(__dirname, pattern)),
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    spacing: {
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
      px: "1px",
      touch: `${MIN_TOUCH_TARGET_SIZE}px`,
    },
    fontSize: {
      readout: createFontSize(36, 42, "-1px"),
      title: createFontSize(32, 40, "-0.8px"),
      heading: createFontSize(22, 30, "-0.4px"),
      row: createFontSize(17, 23),
      body: createFontSize(15, 21),
      caption: createFontSize(13, 18),
    },
    extend: {
      colors: COLORS,
      fontFamily: { inter: ["Inter"] },
      borderRadius: { panel: `${RADII.panel}px`, card: `${RADII.card}px`, button: `${RADII.button}px` },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
};
