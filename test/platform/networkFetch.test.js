import { network } from "../../src/platform/network";

const TILE_URL = "https://imagery.example.test/17/1/2.jpg";
const mockRequest = { start: jest.fn(), cancel: jest.fn() };

jest.mock("../../node_modules/expo/src/winter/fetch/ExpoFetchModule", () => ({
  ExpoFetchModule: {
    NativeResponse: class {
      get status() {
        return 429;
      }
      get _rawHeaders() {
        return [["Retry-After", "30"]];
      }
      addListener() {}
      removeListener() {}
      removeAllListeners() {}
    },
    NativeRequest: function NativeRequest() {
      return mockRequest;
    },
  },
}));

beforeEach(() => jest.resetAllMocks());

test("sends the headers and no cookies, and exposes the status and the response headers", async () => {
  const response = await network.fetch(TILE_URL, { headers: { "User-Agent": "Hektami" }, credentials: "omit" });

  const [url, options] = mockRequest.start.mock.lastCall;
  expect(url).toBe(TILE_URL);
  expect(options).toMatchObject({ method: "GET", credentials: "omit", headers: [["User-Agent", "Hektami"]] });
  expect([response.status, response.headers.get("retry-after")]).toEqual([429, "30"]);
});

test("an aborted signal cancels the native request", async () => {
  const controller = new AbortController();
  mockRequest.start.mockImplementation(async () => {
    controller.abort();
    throw new Error("Canceled");
  });

  await expect(network.fetch(TILE_URL, { signal: controller.signal })).rejects.toThrow("Canceled");
  expect(mockRequest.cancel).toHaveBeenCalledTimes(1);
});
