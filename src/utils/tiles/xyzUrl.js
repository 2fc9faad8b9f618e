const PLACEHOLDER_PATTERN = /\$?(?:\{|%7B)(.*?)(?:\}|%7D)/gi;
const SUBDOMAIN_LIST_PATTERN = /^switch:([\w-]+(?:,[\w-]+)*)$/i;
const SUBDOMAIN_RANGE_PATTERN = /^([a-z]-[a-z]|\d-\d)$/;
const ALPHANUMERICS = "0123456789abcdefghijklmnopqrstuvwxyz";

// JOSM writes {zoom}, and WMTS templates write {TileMatrix}, {TileCol} and {TileRow}.
const PLACEHOLDER_ALIASES = new Map([
  ["zoom", "z"],
  ["tilematrix", "z"],
  ["tilecol", "x"],
  ["tilerow", "y"],
]);

function normalizePlaceholder(name) {
  return PLACEHOLDER_ALIASES.get(name.toLowerCase()) ?? name.toLowerCase();
}

/** Returns the subdomains of {s}, {a-d} or {switch:a,b}, and null for any other placeholder. */
function listSubdomains(name) {
  if (name.toLowerCase() === "s") {
    return ["a", "b", "c"];
  }
  if (SUBDOMAIN_RANGE_PATTERN.test(name) && name[0] <= name[2]) {
    return [...ALPHANUMERICS.slice(ALPHANUMERICS.indexOf(name[0]), ALPHANUMERICS.indexOf(name[2]) + 1)];
  }
  return name.match(SUBDOMAIN_LIST_PATTERN)?.[1].split(",") ?? null;
}

/** Returns the text that replaces the placeholder `name` for a tile, or undefined when the name is unknown. */
function resolvePlaceholder(name, { z, x, y }) {
  switch (normalizePlaceholder(name)) {
    case "z":
      return z;
    case "x":
      return x;
    case "y":
      return y;
    case "-y":
      return 2 ** z - 1 - y;
    // Leaflet's suffix for high-density tiles.
    case "r":
      return "";
    default: {
      const subdomains = listSubdomains(name);
      return subdomains?.[(x + y) % subdomains.length];
    }
  }
}

export function buildXyzUrl(template, tile) {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name) => resolvePlaceholder(name, tile) ?? placeholder);
}

/** Lists which of "{z}", "{x}" and "{y}" the template lacks. */
export function listMissingPlaceholders(template) {
  const names = Array.from(template.matchAll(PLACEHOLDER_PATTERN), ([, name]) => normalizePlaceholder(name));
  const hasAxis = (axis) => names.includes(axis) || (axis === "y" && names.includes("-y"));
  return ["z", "x", "y"].filter((axis) => !hasAxis(axis)).map((axis) => `{${axis}}`);
}
