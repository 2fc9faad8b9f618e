/** The width of every exported map picture, divided by its height. */
export const FIGURE_ASPECT_RATIO = 1.4;

// Widths in SVG units, which set how large labels appear. A picture is viewed on a phone, and a report on paper.
export const PICTURE_FIGURE_WIDTH = 440;
export const REPORT_FIGURE_WIDTH = 680;
