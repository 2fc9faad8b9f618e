// A page cannot print to a file, so this lays the HTML out in page-sized columns and stores a picture of each.
import { v4 as createUuid } from "uuid";

const PIXELS_PER_POINT = 96 / 72;
const MARGIN_PX = 54;
const PIXEL_RATIO = 2;

async function layOutColumns(html, pageWidthPx, pageHeightPx) {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, sandbox: "allow-same-origin" });
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener("load", resolve));
  const { body, documentElement } = frame.contentDocument;
  const style = documentElement.querySelector("style");
  style.textContent = `${style.textContent.replaceAll("break-before: page", "break-before: column")}
    body { width: ${pageWidthPx}px; height: ${pageHeightPx}px; padding: ${MARGIN_PX}px;
      columns: 1; column-gap: ${2 * MARGIN_PX}px; column-fill: auto; }`;
  const pageCount = Math.ceil(body.scrollWidth / pageWidthPx);
  const xhtml = new XMLSerializer().serializeToString(documentElement);
  frame.remove();
  return { pageCount, xhtml };
}

async function renderPageJpeg(xhtml, pageIndex, widthPx, heightPx) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">
    <foreignObject x="${-pageIndex * widthPx}" width="${(pageIndex + 1) * widthPx}" height="100%">${xhtml}</foreignObject></svg>`;
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();
  const canvas = new OffscreenCanvas(PIXEL_RATIO * widthPx, PIXEL_RATIO * heightPx);
  const context = Object.assign(canvas.getContext("2d"), { fillStyle: "white" });
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return { blob: await canvas.convertToBlob({ type: "image/jpeg" }), widthPx: canvas.width, heightPx: canvas.height };
}

/** Objects 1 and 2 are the catalog and the page tree. Each page then has three: itself, its content and its image. */
function createPdfBlob(jpegs, width, height) {
  const getPageId = (pageIndex) => 3 + 3 * pageIndex;
  const createStream = (entries, blob) => [`<< ${entries} /Length ${blob.size} >>\nstream\n`, blob, "\nendstream"];
  const objects = [
    ["<< /Type /Catalog /Pages 2 0 R >>"],
    [
      `<< /Type /Pages /Count ${jpegs.length} /Kids [${jpegs.map((_, index) => `${getPageId(index)} 0 R`).join(" ")}] >>`,
    ],
    ...jpegs.flatMap(({ blob, widthPx, heightPx }, index) => [
      [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${getPageId(index) + 1} 0 R`,
        ` /Resources << /XObject << /Picture ${getPageId(index) + 2} 0 R >> >> >>`,
      ],
      createStream("", new Blob([`${width} 0 0 ${height} 0 0 cm /Picture Do`])),
      createStream(
        `/Subtype /Image /Width ${widthPx} /Height ${heightPx} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
        blob,
      ),
    ]),
  ];
  let body = new Blob(["%PDF-1.4\n"]);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((parts, index) => {
    crossReferences += `${String(body.size).padStart(10, "0")} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, ...parts, "\nendobj\n"]);
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer]);
}

export function createPreviewPdfRenderer(fileSystem) {
  return {
    async renderPdf({ html, width, height }) {
      const [widthPx, heightPx] = [width, height].map((lengthPt) => Math.round(lengthPt * PIXELS_PER_POINT));
      const { pageCount, xhtml } = await layOutColumns(html, widthPx, heightPx);
      const jpegs = [];
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        jpegs.push(await renderPageJpeg(xhtml, pageIndex, widthPx, heightPx));
      }
      const uri = `${fileSystem.cacheDirectoryUri}Print/${createUuid()}.pdf`;
      await fileSystem.writeBytes(uri, new Uint8Array(await createPdfBlob(jpegs, width, height).arrayBuffer()));
      return uri;
    },
  };
}
