export type DecimalMark = '.' | ',';

export function decimalMarkOf(locale?: string): DecimalMark {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

const written = {
  '.': /^[-+]?(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})?(?:\.\d+)?$/,
  ',': /^[-+]?(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)?(?:,\d+)?$/,
};

/** Null unless the groups are where they belong, so "1,5" is never read as fifteen. */
export function parseTypedNumber(text: string, mark: DecimalMark): number | null {
  const compact = text.replace(/[\s'’]/g, '').replace('−', '-');
  if (compact.length > 40 || !/\d/.test(compact) || !written[mark].test(compact)) return null;
  return Number(mark === '.' ? compact.replaceAll(',', '') : compact.replaceAll('.', '').replace(',', '.'));
}
