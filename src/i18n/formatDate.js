// Dates are built from bundled strings, because Arabic locales format them with Eastern digits.

function getDateParts(t, isoTime) {
  const date = new Date(isoTime);
  const time = [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  return {
    day: date.getDate(),
    month: t(`date.month.${date.getMonth() + 1}`),
    year: date.getFullYear(),
    time,
  };
}

export function formatDate(t, isoTime) {
  return t("date.date", getDateParts(t, isoTime));
}

export function formatDateTime(t, isoTime) {
  return t("date.dateTime", getDateParts(t, isoTime));
}

/** Omits the day and the year where they equal those of `currentTime`. */
export function formatShortDateTime(t, isoTime, currentTime) {
  const date = new Date(isoTime);
  if (date.toDateString() === currentTime.toDateString()) {
    return t("date.today", getDateParts(t, isoTime));
  }
  if (date.getFullYear() === currentTime.getFullYear()) {
    return t("date.dayTime", getDateParts(t, isoTime));
  }
  return formatDateTime(t, isoTime);
}
