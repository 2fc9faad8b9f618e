import { documentPicker } from "../../src/platform/documentPicker";
import { fileSystem } from "../../src/platform/fileSystem";

jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));

const { getDocumentAsync } = jest.requireMock("expo-document-picker/build/ExpoDocumentPicker");

test("asks for one cached copy of any type, and resolves with null on cancel", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ["*/*"], copyToCacheDirectory: true, multiple: false }),
  );
});

test("measures the copy when the provider reports no size", async () => {
  const uri = `${fileSystem.cacheDirectoryUri}DocumentPicker/copy.kml`;
  await fileSystem.writeBytes(uri, new Uint8Array(7));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: "Farm.kml", size: null }] });

  expect(await documentPicker.pickFile()).toEqual({ uri, name: "Farm.kml", size: 7 });
});

test("rejects with disk_full when the copy does not fit", async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error("write failed: ENOSPC (No space left on device)"));

  await expect(documentPicker.pickFile()).rejects.toMatchObject({ code: "disk_full" });
});
