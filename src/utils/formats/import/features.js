// Each format's reader produces features `{ name, description, geometries }`. A geometry is one of:
//   { type: "polygon", rings }   the outer ring, then the holes
//   { type: "line", points }     a ring only when it ends where it starts
//   { type: "skipped", reason }
// Points are as the file gives them: unchecked, and with NaN for a coordinate that is not a number.

export const createPolygon = (rings) => ({ type: "polygon", rings });
export const createLine = (points) => ({ type: "line", points });
export const createSkippedGeometry = (reason) => ({ type: "skipped", reason });

export function createSkippedFeature(name, reason) {
  return { name, description: "", geometries: [createSkippedGeometry(reason)] };
}

/** Converts a number or its text. Anything else is NaN, including the null and "" that Number reads as 0. */
export function parseDegrees(value) {
  if (typeof value === "string") {
    return Number(value) || (value.trim() === "" ? NaN : Number(value));
  }
  return typeof value === "number" ? value : NaN;
}

/** Returns the first text that is not blank among the `[key, value]` entries whose key is `key` in any letter case. */
export function findProperty(entries, key) {
  const texts = entries
    .filter(([entryKey, value]) => entryKey.toLowerCase() === key && ["string", "number"].includes(typeof value))
    .sort(([firstKey], [secondKey]) => (secondKey === key) - (firstKey === key))
    .map(([, value]) => String(value).trim());
  return texts.find(Boolean) ?? "";
}
