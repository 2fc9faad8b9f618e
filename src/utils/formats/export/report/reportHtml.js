import { mapInSeries } from "../../../mapInSeries";
import { measureExcludedArea } from "../attributes";
import { startExportTask } from "../exportTask";
import { renderCaption, renderHeading, renderNote, renderPhotos, renderPlan, renderText } from "./reportBlocks";
import { listMeasurementDetails, listMeasurementFigures, listTotalFigures } from "./reportFacts";
import { REPORT_STYLE } from "./reportStyle";
import { createReportTables } from "./reportTables";

// The report loads nothing but its inline pictures.
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/**
 * Resolves with the HTML of the PDF report. Each of `sections` is `{ measurement, folderPath, picture, photos }`, and
 * `overviewPicture`, if given, opens a summary page. A picture is `{ svg, imageUri?, attribution? }`, and a photo
 * `{ dataUri, takenAt }`, with a null `dataUri` when its file cannot be read.
 */
export async function renderReportHtml({ title, createdAt, overviewPicture, sections }, options) {
  const { localizer, coordFormat } = options;
  const { t, formatDate, formatDateTime, language } = localizer;
  const measurements = sections.map(({ measurement }) => measurement);
  const { mapPoints, passCheckpoint } = await startExportTask(measurements, options);
  const tables = createReportTables({ localizer, coordFormat, mapPoints });
  const masthead = { reportTitle: t("report.title"), date: formatDate(createdAt) };
  const finePrint = t("report.finePrint");

  function renderSummarySheet() {
    return [
      renderHeading({ ...masthead, title }),
      renderPlan({
        picture: overviewPicture,
        figures: listTotalFigures(measurements, localizer),
        details: [],
        finePrint,
      }),
      tables.renderSummaryTable(measurements),
    ].join("");
  }

  async function renderMeasurementSheet({ measurement, folderPath, picture, photos }, index) {
    const sheetTitle = overviewPicture ? `${index + 1}. ${measurement.name}` : measurement.name;
    const figures = listMeasurementFigures(measurement, localizer);
    const excludedAreaM2 = await measureExcludedArea(measurement.holes, passCheckpoint);
    const details = listMeasurementDetails(measurement, excludedAreaM2, localizer);
    const captionedPhotos = photos.map(({ dataUri, takenAt }) => ({
      dataUri,
      caption: dataUri ? formatDateTime(takenAt) : t("report.photoMissing"),
    }));
    return [
      renderHeading({ ...masthead, title: sheetTitle, subtitle: folderPath }),
      renderPlan({ picture, figures, details, finePrint }),
      renderNote(t("report.notes"), measurement.note),
      await tables.renderVertexTables(measurement),
      await tables.renderSplitTables(measurement),
      renderPhotos(renderCaption(t("report.photos"), measurement.name), captionedPhotos),
    ].join("");
  }

  const sheetsHtml = [
    ...(overviewPicture ? [renderSummarySheet()] : []),
    ...(await mapInSeries(sections, renderMeasurementSheet)),
  ];
  return [
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `${renderText("title", title)}<style>${REPORT_STYLE}</style></head><body>`,
    ...sheetsHtml.map((sheetHtml) => `<section class="sheet">${sheetHtml}</section>`),
    "</body></html>",
  ].join("");
}
