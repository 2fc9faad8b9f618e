import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { openGazetteer } from "../../src/platform/gazetteer";

const mockNativeDatabase = jest.fn(() => ({ initAsync: async () => undefined }));

jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => ({
  __esModule: true,
  default: {
    get NativeDatabase() {
      return mockNativeDatabase;
    },
  },
}));

test("opens the asset's bytes as an in-memory database", async () => {
  const bytes = Uint8Array.of(83, 81, 76);
  const file = new File(Paths.cache, "ExponentAsset-gazetteer.db");
  file.create({ intermediates: true });
  file.write(bytes);
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });

  const database = await openGazetteer();

  expect(mockNativeDatabase).toHaveBeenCalledWith(":memory:", expect.anything(), bytes);
  expect(database.getAllAsync).toBeInstanceOf(Function);
});
