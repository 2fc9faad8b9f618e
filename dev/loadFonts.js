import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { Asset } from "expo-asset";

const FONTS_BY_WEIGHT = { 500: Inter_500Medium, 600: Inter_600SemiBold, 700: Inter_700Bold, 800: Inter_800ExtraBold };

/** Registers the font family that app.config.js embeds in a phone build. html-to-image finds only a style sheet's fonts. */
export function loadFonts() {
  const rules = Object.entries(FONTS_BY_WEIGHT).map(
    ([weight, font]) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; src: url("${Asset.fromModule(font).uri}"); }`,
  );
  document.head.append(Object.assign(document.createElement("style"), { textContent: rules.join("\n") }));
  return Promise.all(Object.keys(FONTS_BY_WEIGHT).map((weight) => document.fonts.load(`${weight} 1rem Inter`)));
}
