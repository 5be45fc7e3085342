const groupedFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 3 });
const LOCALE_DECIMAL_SEPARATOR = groupedFormat.format(0.5).includes(',') ? ',' : '.';

export function roundNumber(value: number, fractionDigits = 0): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `value` in the device's locale, with at most `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return groupedFormat.format(roundNumber(value, fractionDigits));
}

/** "1 day" or "6 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `value` as the initial text of a field, in a form that `parseNumber` reads back. */
export function formatNumberInput(value: number | null, fractionDigits = 0): string {
  if (value === null) return '';
  return String(roundNumber(value, fractionDigits)).replace('.', LOCALE_DECIMAL_SEPARATOR);
}

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a typed number with a decimal point or a decimal comma. "1,250" is 1250 where only an
 * integer is valid. Elsewhere it is ambiguous, unless its separator is the locale's decimal one.
 */
export function parseNumber(
  text: string,
  type: 'integer' | 'number',
): number | 'invalid' | 'ambiguous' {
  const compactText = text.trim().replace(/(\d)\s(?=\d{3}\b)/g, '$1');
  if (!DECIMAL_PATTERN.test(compactText)) return 'invalid';
  if (GROUPED_PATTERN.test(compactText)) {
    if (type === 'integer') return Number(compactText.replace(/[.,]/, ''));
    if (!compactText.includes(LOCALE_DECIMAL_SEPARATOR)) return 'ambiguous';
  }
  return Number(compactText.replace(',', '.'));
}
