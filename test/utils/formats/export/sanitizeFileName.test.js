import { sanitizeFileName } from "../../../../src/utils/formats/export/sanitizeFileName";

test.each([
  ["North field", "North field"],
  ['Ruộng "A" <&> 田', "Ruộng A & 田"],
  ["นาข้าว ๑", "นาข้าว ๑"],
  ["../../etc/passwd", "etc passwd"],
  ["Lot #3: 50%?", "Lot 3 50"],
  ["line\nbreak\u0000", "line break"],
  ["photo\u202Egpj", "photo gpj"],
  ["half \uD83C pair 🌾", "half pair 🌾"],
  ["CON", "_CON"],
  ["...", "Hektami"],
])("converts %j to %j", (name, expectedFileName) => {
  expect(sanitizeFileName(name)).toBe(expectedFileName);
});

test("cuts a long name at 150 bytes without separating a Thai consonant from its marks", () => {
  expect(sanitizeFileName("ที่".repeat(40))).toBe("ที่".repeat(16));
});
