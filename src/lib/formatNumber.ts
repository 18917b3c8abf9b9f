type OptionalNumber = number | null | undefined;

export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

// Hermes on iOS lacks `notation` and `signDisplay`, so Intl only rounds and groups the digits.
const formatsByDigitCount = new Map<number, Intl.NumberFormat>();

function formatMagnitude(value: number, digitCount: number): string {
  const format =
    formatsByDigitCount.get(digitCount) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatsByDigitCount.set(digitCount, format);
  return format.format(Math.abs(value));
}

function isFiniteNumber(value: OptionalNumber): value is number {
  return Number.isFinite(value);
}

function formatDecimal(
  value: OptionalNumber,
  digitCount: number,
  { prefix = '', suffix = '', plusSign = '' } = {},
): string {
  if (!isFiniteNumber(value)) return MISSING_VALUE;
  const magnitude = formatMagnitude(value, digitCount);
  const roundsToZero = !/[1-9]/.test(magnitude);
  const sign = value < 0 ? MINUS_SIGN : plusSign;
  return `${roundsToZero ? '' : sign}${prefix}${magnitude}${suffix}`;
}

function formatCompact(value: OptionalNumber, prefix: string): string {
  if (!isFiniteNumber(value)) return MISSING_VALUE;
  let scaled = Number(value.toPrecision(3));
  let suffixIndex = 0;
  while (Math.abs(scaled) >= 1000 && suffixIndex < COMPACT_SUFFIXES.length - 1) {
    scaled /= 1000;
    suffixIndex += 1;
  }
  const integerDigitCount = String(Math.trunc(Math.abs(scaled))).length;
  const digitCount = suffixIndex === 0 ? 0 : Math.max(0, 3 - integerDigitCount);
  return formatDecimal(scaled, digitCount, { prefix, suffix: COMPACT_SUFFIXES[suffixIndex] });
}

function getPriceDigitCount(price: OptionalNumber): number {
  return price && Math.abs(price) < 1 ? 4 : 2;
}

export function formatNumber(value: OptionalNumber, digitCount = 0): string {
  return formatDecimal(value, digitCount);
}

/** Formats a share price: "$337.33", or "$0.0449" under $1. */
export function formatPrice(price: OptionalNumber): string {
  return formatDecimal(price, getPriceDigitCount(price), { prefix: '$' });
}

/** Formats a signed `change` at the precision of `price`: "−$2.65". */
export function formatPriceChange(change: OptionalNumber, price: OptionalNumber): string {
  return formatDecimal(change, getPriceDigitCount(price), { prefix: '$', plusSign: '+' });
}

/** Formats an amount that is not a share price, such as EPS, always with two decimals. */
export function formatDollars(amount: OptionalNumber): string {
  return formatDecimal(amount, 2, { prefix: '$' });
}

/** `percent` is in percent units: 2.5 gives "2.5%". */
export function formatPercent(percent: OptionalNumber, digitCount = 1): string {
  return formatDecimal(percent, digitCount, { suffix: '%' });
}

/** `percent` is in percent units: 2.5 gives "+2.50%". */
export function formatSignedPercent(percent: OptionalNumber, digitCount = 2): string {
  return formatDecimal(percent, digitCount, { suffix: '%', plusSign: '+' });
}

/** Formats `value` to three significant digits: "52.3M". */
export function formatCompactNumber(value: OptionalNumber): string {
  return formatCompact(value, '');
}

/** Formats `amount` to three significant digits: "$5.06T". */
export function formatCompactDollars(amount: OptionalNumber): string {
  return formatCompact(amount, '$');
}

/** Formats `count` with its noun: "1 stock", "3 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
