import { expect, it } from 'vitest';
import { formatGirth, parseGirth, parseHeight } from './index.ts';

it.each([
  [240, ['2.4 m', '240', '2,4m', ' 240CM ', '2m40', '2 m 40 cm', '2.4 metres', '2,400 mm', '2,400 m']],
  [240, ['about 2.4m', 'c. 2.4 m.', '２４０', '2.4\u00a0m']],
  [239, ['7 ft 10', '7ft10in', `7'10"`, '7’ 10”', '7 feet, 10 inches', '94 in', "7' 10''"]],
  [250, ['2½ m', '2 1/2 m']],
  [85.5, ['85.5', '.855 m']],
  [null, ['', '  ']],
])('parses a girth of %s cm from %j', (value, texts) => {
  expect(texts.map(parseGirth)).toEqual(texts.map(() => ({ value })));
});

it.each([
  ['18', 18],
  ['18,5 m', 18.5],
  ['60 ft', 18.29],
  ['150 cm', 1.5],
])('parses the height %j', (text, value) => {
  expect(parseHeight(text)).toEqual({ value });
});

it.each([
  ['12', parseGirth, ['12 m', '12 ft', '12 cm']],
  ['2 m 4', parseGirth, ['2.4 m', '2.04 m']],
  ['60', parseHeight, ['60 m', '60 ft', '60 cm']],
  ['150', parseHeight, ['150 ft', '150 cm']],
])('offers unambiguous options for %j', (text, parse, options) => {
  expect(parse(text)).toEqual({ error: expect.stringMatching(/^Do you mean .* or /), options });
  for (const option of options) expect(parse(option).value).toBeGreaterThan(0);
});

it.each(['big', '-2 m', '2-3 m', '7 10', '7 ft 13', '2.4.1', '2 kg', '2 m 4 in', '1e3', '9'.repeat(1e5)])(
  'refuses malformed girth %#',
  (text) => expect(parseGirth(text).error).toMatch(/^Enter the girth like/),
);

it.each(['0', '0 m', '21 m', '2400'])('names the limit for a girth of %j', (text) => {
  expect(parseGirth(text)).toEqual({ error: expect.stringContaining('up to 20 m') });
});

it.each([7.5, 99, 100, 239, 2000])('parses its own format of %d cm', (girthCm) => {
  expect(parseGirth(formatGirth(girthCm))).toEqual({ value: girthCm });
});
