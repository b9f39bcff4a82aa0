import { MAX_GIRTH_CM, MAX_HEIGHT_M } from '../limits/index.ts';

const UNITS = {
  mm: { lengthCm: 0.1, pattern: /^(mm|millimet(re|er)s?)$/ },
  cm: { lengthCm: 1, pattern: /^(cms?|centimet(re|er)s?)$/ },
  m: { lengthCm: 100, pattern: /^(m|mtrs?|met(re|er)s?)$/ },
  in: { lengthCm: 2.54, pattern: /^("|''|ins?|inch(es)?)$/ },
  ft: { lengthCm: 30.48, pattern: /^('|ft|foot|feet)$/ },
};
type Unit = keyof typeof UNITS;

/** The unit of the second number in "2 m 40" and "7 ft 10". */
const SUBUNITS: Partial<Record<Unit, Unit>> = { m: 'cm', ft: 'in' };
const FRACTIONS: Record<string, string> = { '1/4': '.25', '1/2': '.5', '3/4': '.75' };
const LENGTH = /^(\d*\.?\d+)(?: ?([a-z]+|['"]+)\.?(?:,? ?(\d*\.?\d+) ?([a-z]+|['"]+)?)?)?\.?$/;
const MAX_TEXT_LENGTH = 60;
/** Few British trees are taller, so a larger bare number may be in feet. */
const MAX_USUAL_HEIGHT_M = 35;

/** `value` is `null` for empty text. `options` are unambiguous texts that the user may have meant. */
export type ParsedMeasurement =
  | { value: number | null; error?: undefined; options?: undefined }
  | { value?: undefined; error: string; options?: string[] };

interface MeasurementRules {
  toValue: (lengthCm: number) => number;
  maxValue: number;
  /** The units that a number typed without one may be in. */
  listImpliedUnits: (amount: number) => Unit[];
  formatError: string;
  rangeError: string;
}

function normalizeLength(text: string): string {
  return (
    text
      .replace(/[‘’′´`]/g, "'")
      .replace(/[“”″]/g, '"')
      // NFKC would join "2½" into "21⁄2".
      .replace(/[¼½¾]/g, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .replace(/ (\d)[/⁄](\d)(?!\d)/g, (match, numerator, denominator) => {
        return FRACTIONS[`${numerator}/${denominator}`] ?? match;
      })
      .trim()
      .replace(/^(~|c\.?|ca\.?|about|around|approx\.?|approximately|roughly) ?(?=[\d.])/, '')
      // Only centimetres and millimetres reach a thousand.
      .replace(/(\d),(\d{3})(?= ?(c|mm|milli))/, '$1$2')
      .replace(/(\d)[,·](\d)/g, '$1.$2')
  );
}

function parseUnit(text: string): Unit | undefined {
  return (Object.keys(UNITS) as Unit[]).find((unit) => UNITS[unit].pattern.test(text));
}

function parseMeasurement(text: string, rules: MeasurementRules): ParsedMeasurement {
  if (text.trim() === '') return { value: null };
  const match = text.trim().length <= MAX_TEXT_LENGTH && LENGTH.exec(normalizeLength(text));
  if (!match) return { error: rules.formatError };
  const [, amountText, unitText, remainderText, subunitText] = match;
  const amount = Number(amountText);
  const unit = unitText === undefined ? undefined : parseUnit(unitText);
  if (unitText !== undefined && !unit) return { error: rules.formatError };

  let remainderCm = 0;
  if (unit && remainderText !== undefined) {
    const subunit = SUBUNITS[unit];
    if (!subunit || parseUnit(subunitText ?? subunit) !== subunit) return { error: rules.formatError };
    remainderCm = Number(remainderText) * UNITS[subunit].lengthCm;
    if (!Number.isInteger(amount) || remainderCm >= UNITS[unit].lengthCm) return { error: rules.formatError };
    if (unit === 'm' && subunitText === undefined && /^[1-9]$/.test(remainderText))
      return createQuestion([`${amount}.${remainderText} m`, `${amount}.0${remainderText} m`]);
  }

  const units = unit ? [unit] : rules.listImpliedUnits(amount);
  const readings = units
    .map((name) => ({ name, value: rules.toValue(amount * UNITS[name].lengthCm + remainderCm) }))
    .filter(({ value }) => value > 0 && value <= rules.maxValue);
  if (!readings[0]) return { error: rules.rangeError };
  if (units.length === 1) return { value: readings[0].value };
  return createQuestion(readings.map(({ name }) => `${amount} ${name}`));
}

function createQuestion(options: string[]): ParsedMeasurement {
  return { error: `Do you mean ${options.join(', ').replace(/, (?!.*,)/, ' or ')}?`, options };
}

const GIRTH_RULES: MeasurementRules = {
  toValue: (lengthCm) => Number(lengthCm.toFixed(lengthCm < 100 ? 1 : 0)),
  maxValue: MAX_GIRTH_CM,
  listImpliedUnits: (amount) => (amount * 100 > MAX_GIRTH_CM ? ['cm'] : ['m', 'ft', 'cm']),
  formatError: 'Enter the girth like 2.4 m, 240 cm or 7 ft 10.',
  rangeError: `Enter a girth above zero and up to ${MAX_GIRTH_CM / 100} m.`,
};

const HEIGHT_RULES: MeasurementRules = {
  toValue: (lengthCm) => Math.round(lengthCm) / 100,
  maxValue: MAX_HEIGHT_M,
  listImpliedUnits: (amount) => (amount <= MAX_USUAL_HEIGHT_M ? ['m'] : ['m', 'ft', 'cm']),
  formatError: 'Enter the height like 18 m or 60 ft.',
  rangeError: `Enter a height above zero and up to ${MAX_HEIGHT_M} m.`,
};

/** `value` is in centimetres. */
export function parseGirth(text: string): ParsedMeasurement {
  return parseMeasurement(text, GIRTH_RULES);
}

/** `value` is in metres. */
export function parseHeight(text: string): ParsedMeasurement {
  return parseMeasurement(text, HEIGHT_RULES);
}

export function formatHeight(heightM: number): string {
  return `${Number(heightM.toFixed(2))} m`;
}

export function formatGirth(girthCm: number): string {
  return girthCm < 100 ? `${Number(girthCm.toFixed(1))} cm` : formatHeight(girthCm / 100);
}
