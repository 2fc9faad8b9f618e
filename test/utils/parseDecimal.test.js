import { parseDecimal } from "../../src/utils/parseDecimal";

test.each([
  ["12.5", 12.5],
  ["12,5", 12.5],
  [" 50 ", 50],
  [",5", 0.5],
  ["50.", 50],
  ["0,125", 0.125],
  ["1,296.5", 1296.5],
  ["1.296,5", 1296.5],
  ["1 296,5", 1296.5],
  ["1'296", 1296],
  ["1,000,000", 1e6],
  ["1,00,000", 1e5],
  ["−3", -3],
  ["１２．５", 12.5],
  ["๑๒", 12],
])("reads %j as %d with either decimal separator", (text, value) => {
  expect([parseDecimal(text, "."), parseDecimal(text, ",")]).toEqual([{ value }, { value }]);
});

test("three digits after the locale's decimal separator are decimals", () => {
  expect(parseDecimal("1,296", ",")).toEqual({ value: 1.296 });
});

test("three digits after the other separator are ambiguous", () => {
  expect(parseDecimal("1,296", ".")).toEqual({ errorCode: "number_ambiguous" });
});

test.each(["abc", ".", "-", "1e3", "0x10", "1.2.3", "1 2", "12 m"])("refuses %j", (text) => {
  expect(parseDecimal(text, ".")).toEqual({ errorCode: "number_invalid" });
});

test("blank text is a missing number, not zero", () => {
  expect(parseDecimal("  ", ".")).toEqual({ errorCode: "number_required" });
});
