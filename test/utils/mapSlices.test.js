import { asyncNoop } from "es-toolkit";
import { mapSlices } from "../../src/utils/mapSlices";
import { createCheckpoint } from "../../src/utils/scheduling";

const ITEMS = ["a", "b", "c", "d", "e"];

test("maps consecutive slices with their start indexes", async () => {
  const results = await mapSlices(ITEMS, asyncNoop, (slice, startIndex) => `${startIndex}${slice.join("")}`, 2);

  expect(results).toEqual(["0ab", "2cd", "4e"]);
});

test("maps no further slice once the signal is aborted", async () => {
  const controller = new AbortController();
  const mapSlice = jest.fn(() => controller.abort());

  const mapping = mapSlices(ITEMS, createCheckpoint(controller.signal), mapSlice, 2);

  await expect(mapping).rejects.toMatchObject({ code: "cancelled" });
  expect(mapSlice).toHaveBeenCalledTimes(1);
});
