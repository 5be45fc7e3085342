// Form rules. The limits come from API_LIMITS, so that a form and the server always agree.
import { formatNumber, parseNumber } from '@/utils/numbers';

type TextLimits = { minLength?: number; maxLength: number };

export type NumberLimits = { type: 'integer' | 'number'; minimum: number; maximum: number };

/** Each validator returns the message to show, or undefined when the text is valid. */
export function validateLength(
  text: string,
  { minLength = 0, maxLength }: TextLimits,
): string | undefined {
  // The server counts code points, and `text.length` counts UTF-16 units.
  const length = Array.from(text).length;
  if (length < minLength) return `Use at least ${minLength} characters.`;
  if (length > maxLength)
    return `That's ${formatNumber(length)} characters. Keep it to ${formatNumber(maxLength)} or fewer.`;
  return undefined;
}

export function validateRequiredText(
  text: string,
  limits: TextLimits,
  emptyMessage: string,
): string | undefined {
  return text.trim() === '' ? emptyMessage : validateLength(text.trim(), limits);
}

export function validateEmail(text: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim())
    ? undefined
    : 'Enter an e-mail address, like you@example.com.';
}

/** An empty field is valid. */
export function validateNumber(
  text: string,
  { type, minimum, maximum }: NumberLimits,
): string | undefined {
  if (text.trim() === '') return undefined;
  const value = parseNumber(text, type);
  if (value === 'invalid') return 'Enter a number.';
  if (value === 'ambiguous')
    return `${text.trim()} could be thousands or decimals. Leave out the thousands separator, or use two decimals.`;
  if (value < minimum || value > maximum)
    return `Enter a number from ${formatNumber(minimum)} to ${formatNumber(maximum)}.`;
  if (type === 'integer' && !Number.isInteger(value)) return 'Enter a whole number.';
  return undefined;
}

/** The value of a field that passed `validateNumber`, or null when it is empty. */
export function readNumberField(text: string, { type }: Pick<NumberLimits, 'type'>): number | null {
  const value = parseNumber(text, type);
  return typeof value === 'number' ? value : null;
}
