import { accept, refuse, type Result } from '../result';

const DEVANAGARI_ZERO = 0x966;
const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]{1,3})?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const FRACTION_SIGN = /[¼-¾⅐-⅞]/g;
const RANGE = /^\d[\d.,/⁄ ]*(?:[-–—]|to|से) ?[\d.,/⁄ ]+$/;
/** A third is stored with four decimals. */
const THIRDS: Record<string, string> = { 3333: '⅓', 6667: '⅔' };
/** One thousand to some growers and one to others. */
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;

/** Reads a number as growers type it. Blank is null. */
export function parseTypedNumber(
  typed: string,
): Result<number | null, 'negative' | 'ambiguousComma' | 'range' | 'notANumber'> {
  const text = typed
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    // The space keeps 1½ from becoming 11/2.
    .replace(FRACTION_SIGN, (sign) => ` ${sign.normalize('NFKC')} `)
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return accept(null);
  if (/^[-−–]/.test(text)) return refuse('negative');
  if (THOUSANDS_OR_DECIMAL.test(text)) return refuse('ambiguousComma');
  if (DECIMAL.test(text)) return accept(Number(text.replace(',', '.')));
  const fraction = FRACTION.exec(text);
  if (!fraction) return refuse(RANGE.test(text) ? 'range' : 'notANumber');
  const [, whole = 0, numerator, denominator] = fraction;
  // Rounded, or a third of a cup would be shown with sixteen digits.
  return accept(Number((Number(whole) + Number(numerator) / Number(denominator)).toFixed(4)));
}

/** Western digits with no grouping or exponent, so that `parseTypedNumber` reads it back. */
export function formatNumber(value: number | null): string {
  if (value === null) return '';
  const [digits = '', exponent] = String(value).split('e-');
  if (exponent) return `0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}`;
  const [whole, decimals = ''] = digits.split('.');
  const third = THIRDS[decimals];
  return third ? `${whole === '0' ? '' : whole}${third}` : digits;
}
