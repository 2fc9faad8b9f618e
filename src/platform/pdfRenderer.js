import { printToFileAsync } from "expo-print";

export const pdfRenderer = {
  /** Prints `html` on pages of `width` × `height` points, and resolves with the URI of a PDF in the cache directory. */
  async renderPdf({ html, width, height }) {
    // Android's WebView otherwise applies the system's text size, and a page's table no longer fits its page.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },
};
