import { parseRetryAfterMs } from "../../../src/services/tiles/tileClient";

// The two forms in RFC 9110, section 10.2.3.
test.each([
  ["120", 120_000],
  ["Fri, 31 Dec 1999 23:59:59 GMT", 59_000],
  ["Fri, 31 Dec 1999 23:00:00 GMT", 0],
  ["soon", 0],
  [null, 0],
])("Retry-After %j is %i ms", (header, expectedDelayMs) => {
  expect(parseRetryAfterMs(header, Date.UTC(1999, 11, 31, 23, 59, 0))).toBe(expectedDelayMs);
});
