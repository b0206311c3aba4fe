const twoDigits = (number) => String(number).padStart(2, '0');

/** YYYY-MM-DD in the device's time zone. */
export const localDate = (date = new Date()) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const timestamp = () => new Date().toISOString();

/** The same day of the month, or the last of a shorter one. */
export function monthsAfter(date, months) {
  const later = new Date(date);
  later.setMonth(later.getMonth() + months);
  if (later.getDate() !== date.getDate()) later.setDate(0);
  return later;
}

export const formatDay = (moment) =>
  new Date(moment).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** The time for something from `today`, and the day for anything else. */
export function formatMoment(iso, today) {
  const date = new Date(iso);
  if (localDate(date) !== today) return formatDay(iso);
  return `Today, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}
