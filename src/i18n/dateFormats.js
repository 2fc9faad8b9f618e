import { once } from "es-toolkit";

/** Every function takes an ISO 8601 timestamp and shows it in the device's time zone. */
export function createDateFormats(formatLocale, translate) {
  function createFormatter(options) {
    const getFormat = once(() => new Intl.DateTimeFormat(formatLocale, options));
    return (timestamp) => getFormat().format(new Date(timestamp));
  }

  const dayOptions = { month: "short", day: "numeric" };
  const formatDay = createFormatter(dayOptions);
  const formatDate = createFormatter({ ...dayOptions, year: "numeric" });
  const formatDateTime = createFormatter({ ...dayOptions, year: "numeric", hour: "numeric", minute: "2-digit" });

  /** Returns "Today", "Yesterday", or the date, without the year when it is the current one. */
  function formatRelativeDate(timestamp, now = new Date()) {
    const date = new Date(timestamp);
    const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
    if (date.toDateString() === now.toDateString()) {
      return translate("common.today");
    }
    if (date.toDateString() === yesterday.toDateString()) {
      return translate("common.yesterday");
    }
    return date.getFullYear() === now.getFullYear() ? formatDay(timestamp) : formatDate(timestamp);
  }

  return { formatDate, formatDateTime, formatRelativeDate };
}
