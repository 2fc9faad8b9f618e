import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { Asset } from "expo-asset";

const FONTS_BY_WEIGHT = { 500: Inter_500Medium, 600: Inter_600SemiBold, 700: Inter_700Bold, 800: Inter_800ExtraBold };

/** Registers the font family that app.config.js embeds in a phone build. */
export function loadFonts() {
  return Promise.all(
    Object.entries(FONTS_BY_WEIGHT).map(async ([weight, font]) => {
      document.fonts.add(await new FontFace("Inter", `url(${Asset.fromModule(font).uri})`, { weight }).load());
    }),
  );
}
