const LONGEST_ABSENCE_MS = 400 * 86_400_000;

const languages = [
  ['de', /\b(?:ich|bis|nicht)\b/i],
  ['fr', /\b(?:je|suis|jusqu)/i],
  ['es', /\b(?:estoy|estaré|hasta|oficina)/i],
] as const;

/** The latest day that an out-of-office notice names, or null. */
export async function findReturnDate(text: string, now: Date): Promise<Date | null> {
  const chrono = await import('chrono-node');
  const notice = text.slice(0, 1000);
  const language = languages.find(([, words]) => words.test(notice))?.[0] ?? 'en';
  const times = chrono[language]
    .parse(notice, { instant: now, timezone: 0 })
    .map(({ start, end }) => end ?? start)
    .filter((date) => date.isCertain('day') || date.isCertain('weekday'))
    .map((date) => {
      const time = date.date().getTime();
      // "Monday" means the next one. A date just past is the start of the absence, not next year's.
      return time < now.getTime() && !date.isCertain('day') ? time + 7 * 86_400_000 : time;
    })
    .filter((time) => time > now.getTime() && time < now.getTime() + LONGEST_ABSENCE_MS);
  return times.length > 0 ? new Date(Math.max(...times)) : null;
}
