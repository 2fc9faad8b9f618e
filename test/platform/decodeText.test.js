import { readFileSync } from "node:fs";
import path from "node:path";
import { decodeBytesInSteps } from "../../src/utils/decodeBytesInSteps";
import { decodeText, detectEncoding } from "../../src/utils/formats/decodeText";

test.each([
  ["spaces-after-commas.kml", "Ruộng lúa số 1"],
  ["utf16-little-endian.kml", "东边水田"],
  ["shift-jis.kml", "北の田んぼ"],
  ["iso-8859-1.kml", "Pré de l"],
])("decodes %s where TextDecoder knows only UTF-8", async (fileName, text) => {
  const bytes = Uint8Array.from(readFileSync(path.join(__dirname, "../fixtures/import/reported", fileName)));

  expect(decodeText(bytes)).toContain(text);
  expect(await decodeBytesInSteps(bytes, detectEncoding(bytes), jest.fn())).toContain(text);
});

test("reads a file as UTF-8 when its declared encoding has no decoder", () => {
  const text = '<?xml version="1.0" encoding="ISO-2022-KR"?><kml/>';

  expect(decodeText(new TextEncoder().encode(text))).toBe(text);
});
