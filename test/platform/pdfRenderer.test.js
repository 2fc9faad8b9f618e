import { pdfRenderer } from "../../src/platform/pdfRenderer";

jest.mock("expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));

const { printToFileAsync } = jest.requireMock("expo-print/build/ExponentPrint");

test("prints at the given page size without the system's text zoom, and resolves with the file's URI", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });

  const uri = await pdfRenderer.renderPdf({ html: "<p>Plot</p>", width: 595, height: 842 });

  expect(uri).toBe("file:///cache/Print/1.pdf");
  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<p>Plot</p>", width: 595, height: 842, textZoom: 100 });
});
