import { accept, refuse, type Result } from './result';

const DEVANAGARI_ZERO = 0x966;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** One thousand to some growers and one to others. */
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;

/** Reads a number as growers type it. Blank is null. */
export function parseTypedNumber(
  typed: string,
): Result<number | null, 'negative' | 'ambiguousComma' | 'notANumber'> {
  const text = typed.trim().replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
  if (text === '') return accept(null);
  if (/^[-−–]/.test(text)) return refuse('negative');
  if (THOUSANDS_OR_DECIMAL.test(text)) return refuse('ambiguousComma');
  if (!DECIMAL.test(text)) return refuse('notANumber');
  return accept(Number(text.replace(',', '.')));
}

/** Western digits with no grouping or exponent, so that `parseTypedNumber` reads it back. */
export function formatNumber(value: number | null): string {
  if (value === null) return '';
  const [digits = '', exponent] = String(value).split('e-');
  return exponent ? `0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}` : digits;
}
