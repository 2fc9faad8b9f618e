import { startTestApp } from "../../support/startTestApp";

const mockLoadJsZip = jest.fn(() => jest.requireActual("jszip"));
jest.mock("jszip", () => mockLoadJsZip());

test("jszip loads with the first backup and not at start-up", async () => {
  const { stores } = await startTestApp();
  expect(mockLoadJsZip).not.toHaveBeenCalled();

  await stores.backup.getState().shareBackup("Backup");

  expect(mockLoadJsZip).toHaveBeenCalledTimes(1);
});
