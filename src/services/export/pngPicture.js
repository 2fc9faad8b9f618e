import { fromBase64 } from "@exodus/bytes/base64.js";
import { PICTURE_FIGURE_WIDTH } from "../../utils/formats/export/figure/figureSize";
import { createMapPicture } from "./mapPicture";

/** Resolves with the bytes of one picture of all `measurements`. */
export async function createPngBytes(measurements, request, signal) {
  const { content, title, stage } = request;
  const figureOptions = { bounds: content.bounds, width: PICTURE_FIGURE_WIDTH };
  const picture = await createMapPicture(measurements, figureOptions, request, signal);
  return fromBase64(await stage.captureCard({ title, measurements, picture }));
}
