// The report's HTML building blocks. Every argument that is not named `…Html` is text, and is escaped here.
import { chunk } from "es-toolkit";
import { escapeMarkup } from "../markup";
import { ROWS_PER_PAGE } from "./reportStyle";

const PHOTOS_PER_ROW = 2;

export function renderText(tagName, text, className) {
  return text ? `<${tagName}${className ? ` class="${className}"` : ""}>${escapeMarkup(text)}</${tagName}>` : "";
}

export function renderHeading({ reportTitle, date, title, subtitle }) {
  const masthead = `<div class="masthead">${renderText("span", reportTitle)}${renderText("span", date)}</div>`;
  return masthead + renderText("h1", title) + renderText("p", subtitle, "secondary");
}

/** `measurementName` tells the reader of a later page which measurement it belongs to. */
export function renderCaption(title, measurementName) {
  return `<div class="caption">${renderText("h2", title)}${renderText("p", measurementName, "secondary")}</div>`;
}

function renderFacts(facts, className) {
  const itemsHtml = facts.map(({ label, value, remarks = [] }) => {
    const remarksHtml = remarks.map((remark) => renderText("p", remark)).join("");
    return `<div>${renderText("dt", label)}<dd>${renderText("b", value)}${remarksHtml}</dd></div>`;
  });
  return facts.length > 0 ? `<dl class="${className}">${itemsHtml.join("")}</dl>` : "";
}

/** The map above a title block. `figures` and `details` are lists of `{ label, value, remarks? }`. */
export function renderPlan({ picture, figures, details, finePrint }) {
  const imageHtml = picture.imageUri ? `<img alt="" src="${escapeMarkup(picture.imageUri)}">` : "";
  return [
    `<div class="block"><div class="plan"><div class="map">${imageHtml}${picture.svg}</div>`,
    `${renderFacts(figures, "figures")}${renderFacts(details, "details")}</div>`,
    `${renderText("p", picture.attribution, "fine-print")}${renderText("p", finePrint, "fine-print")}</div>`,
  ].join("");
}

/** `columns` is a list of `{ title, className? }`, and `cells` holds one text for each. */
export function renderRow(columns, cells, tagName = "td") {
  const cellsHtml = columns.map(({ className = "" }, index) => {
    return `<${tagName} class="${className}">${escapeMarkup(cells[index] ?? "")}</${tagName}>`;
  });
  return `<tr>${cellsHtml.join("")}</tr>`;
}

/** WebKit does not repeat a `thead` on each page, so a long table is written as one unbreakable table for each page. */
export function renderTable(captionHtml, columns, rowsHtml) {
  const titles = columns.map(({ title }) => title);
  const headHtml = `${captionHtml}<table><thead>${renderRow(columns, titles, "th")}</thead>`;
  return chunk(rowsHtml, ROWS_PER_PAGE)
    .map((pageRowsHtml) => `<div class="block">${headHtml}<tbody>${pageRowsHtml.join("")}</tbody></table></div>`)
    .join("");
}

export function renderNote(title, note) {
  return note ? `<div class="notes">${renderCaption(title)}${renderText("p", note, "note")}</div>` : "";
}

/** `photos` is a list of `{ dataUri, caption }`. One without `dataUri` shows only its caption. */
export function renderPhotos(captionHtml, photos) {
  const renderPhoto = ({ dataUri, caption }) =>
    `<figure>${dataUri ? `<img alt="" src="${dataUri}">` : ""}${renderText("figcaption", caption, "fine-print")}</figure>`;
  return chunk(photos, PHOTOS_PER_ROW)
    .map((row, index) => {
      const titleHtml = index === 0 ? captionHtml : "";
      return `<div class="block">${titleHtml}<div class="photos">${row.map(renderPhoto).join("")}</div></div>`;
    })
    .join("");
}
