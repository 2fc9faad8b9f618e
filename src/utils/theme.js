// Design tokens, shared by tailwind.config.js and by code that needs raw values (SVG, map, icons).

export const COLORS = {
  ink: "#1C1C1E",
  secondary: "#5B6270",
  "secondary-on-glass": "#454B57",
  disabled: "#A7ADB8",
  background: "#F2F4F8",
  card: "#FFFFFF",
  control: "#E4E7EE",
  divider: "#E9ECF2",
  accent: "#2563EB",
  "accent-strong": "#1D4ED8",
  "accent-tint": "#E6EDFD",
  danger: "#DC2626",
  "danger-strong": "#B91C1C",
  "danger-tint": "#FDECEC",
  success: "#047857",
  "success-tint": "#DFF3EB",
  warning: "#92400E",
  "warning-tint": "#FEF3C7",
  white: "#FFFFFF",
};

export const ACCENT_GRADIENT = ["#1D4ED8", "#0E7490"];

/** Foreground colours of the tinted icon tiles. */
export const ICON_COLORS = {
  blue: COLORS.accent,
  red: COLORS.danger,
  green: COLORS.success,
  violet: "#7C3AED",
  pink: "#DB2777",
  cyan: "#0E7490",
  orange: "#B45309",
  grey: COLORS.secondary,
};

/** Keyed by the value of a measurement's `color`. */
export const PLOT_COLORS = {
  amber: { onCard: "#F59E0B", onImagery: "#FBBF24" },
  green: { onCard: "#10B981", onImagery: "#10B981" },
  violet: { onCard: "#8B5CF6", onImagery: "#8B5CF6" },
  pink: { onCard: "#EC4899", onImagery: "#EC4899" },
  cyan: { onCard: "#06B6D4", onImagery: "#06B6D4" },
  blue: { onCard: "#3B82F6", onImagery: "#3B82F6" },
};
export const DEFAULT_PLOT_COLOR = "amber";

export const MAP_OUTLINE = { strokeWidth: 3, casingWidth: 6, casingColor: "#111418B3", fillOpacity: 0.2 };

export const RADII = { panel: 24, card: 20, button: 14 };

export const SHADOWS = {
  card: { boxShadow: "0px 2px 10px rgba(30, 41, 82, 0.06)" },
  floating: { boxShadow: "0px 4px 16px rgba(15, 23, 42, 0.18)" },
  accent: { boxShadow: "0px 4px 12px rgba(37, 99, 235, 0.3)" },
};

export const MIN_TOUCH_TARGET_SIZE = 44;

/** On a tablet, panels, sheets and lists stop growing at this width. */
export const MAX_CONTENT_WIDTH = 560;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
