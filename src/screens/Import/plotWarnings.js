/** `flag` is a field of a previewed plot, and `key` names its text under `import.warnings` and `import.badges`. */
export const PLOT_WARNINGS = [
  { flag: "hasCrossingEdges", key: "crossingEdges", tone: "warning", icon: "warning" },
  { flag: "hasOutsideHole", key: "outsideHole", tone: "warning", icon: "warning" },
  { flag: "hasUnreadableText", key: "unreadableText", tone: "info", icon: "text" },
  { flag: "isTextShortened", key: "textShortened", tone: "info", icon: "cut" },
];
