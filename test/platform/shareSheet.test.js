import { shareSheet } from "../../src/platform/shareSheet";

jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));

const { shareAsync } = jest.requireMock("expo-sharing/build/SharingNativeModule");

test("passes the URI, MIME type and title to the native module", async () => {
  const uri = "file:///cache/North%20field.kml";

  await shareSheet.shareFile({ uri, mimeType: "application/vnd.google-earth.kml+xml", title: "North field" });

  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: "application/vnd.google-earth.kml+xml",
    dialogTitle: "North field",
  });
});
