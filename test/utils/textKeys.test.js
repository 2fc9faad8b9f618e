import { createSortKey, normalizeSearchText, splitSearchTerms } from "../../src/utils/textKeys";

// SQLite compares the UTF-8 bytes of two keys.
const compareKeys = (first, second) =>
  Buffer.compare(Buffer.from(createSortKey(first)), Buffer.from(createSortKey(second)));

test.each([
  ["Đồng Tháp", "dong thap"],
  ["MÜLLER Straße", "muller strasse"],
  ["Ｌｏｔ １２", "lot 12"],
  ["O’Brien “A”", 'o\'brien "a"'],
  ["ที่นา", "ที่นา"],
  ["がけ 논밭", "がけ 논밭"],
  ["☀️", "☀"],
])("normalizes %s to %s", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test("splits a query at any white space", () => {
  expect(splitSearchTerms("  North\u3000FIELD\n")).toEqual(["north", "field"]);
});

test.each([
  ["en", ["Plot 10", "plot 9", "Éclair", "Zebra", "apple", "Plot 100", "Dam"]],
  ["de", ["Zaun", "Äcker", "Öl", "Ofen", "Straße", "Strauch", "Bach"]],
  ["th", ["ไร่อ้อย", "เขา", "นาข้าว", "แปลงผัก", "สวนยาง", "บ่อน้ำ", "โคก", "กล้วย", "น้ำตก", "นิคม"]],
  ["ko", ["하늘", "논", "과수원", "밭"]],
])("orders %s names as Intl.Collator does", (locale, names) => {
  const expected = [...names].sort(new Intl.Collator(locale, { numeric: true }).compare);

  expect([...names].sort(compareKeys)).toEqual(expected);
});
