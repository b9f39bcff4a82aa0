import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findEnclosingSquare, parsePosition, toGridReference } from './index.ts';

describe('toGridReference', () => {
  // Ordnance Survey's OSTN15 test points.
  it.each([
    [49.9222639373, -6.29977752014, 'SV 914 113'],
    [50.9312793791, -1.450514337, 'SU 387 147'],
    [51.4893656495, -0.1199255718, 'TQ 306 783'],
    [51.858908964, -4.3085247696, 'SN 411 203'],
    [53.8002151963, -1.66379168242, 'SE 222 338'],
    [55.9247826551, -3.29479219337, 'NT 191 709'],
    [60.1330809166, -2.07382822798, 'HT 959 387'],
  ])('puts %f, %f in %s', (lat, lng, text) => {
    expect(toGridReference({ lat, lng }, 3)).toMatchObject({ system: 'OSGB', text });
  });

  it.each([
    [52.65798, 1.71605, 'TG 51409 13177'],
    [50.0682, -5.7152, 'SW 34240 25290'],
    [51.3749, 1.4451, 'TR 39859 69616'],
    [58.9687, -2.9555, 'HY 45153 09450'],
    [60.5339, -1.4461, 'HU 30497 83497'],
    [53.485266877778, -6.920534986111, 'N 71707 48879'],
    [54.597, -5.93, 'J 33835 74054'],
    [54.997, -7.32, 'C 43568 16824'],
    [54.345, -7.64, 'H 23460 44091'],
  ])('matches the Helmert transformation of %f, %f to the meter', (lat, lng, text) => {
    expect(toGridReference({ lat, lng }, 5)?.text).toBe(text);
  });

  it.each([
    ['Rathlin Island', 55.3, -6.17, 'OSIE'],
    ['Burr Point', 54.49, -5.433, 'OSIE'],
    ['Malin Head', 55.38, -7.37, 'OSIE'],
    ['the Mull of Kintyre', 55.31, -5.8, 'OSGB'],
    ['Islay', 55.59, -6.32, 'OSGB'],
    ['Portpatrick', 54.84, -5.12, 'OSGB'],
    ['St Davids', 51.88, -5.31, 'OSGB'],
    ['St Kilda', 57.81, -8.58, 'OSGB'],
    ['Unst', 60.84, -0.88, 'OSGB'],
    ['Dungeness', 50.91, 0.98, 'OSGB'],
    ['Calais', 50.95, 1.85, undefined],
    ['Jersey', 49.2, -2.13, undefined],
    ['Sydney', -33.87, 151.2, undefined],
  ])('chooses the grid for %s', (_name, lat, lng, system) => {
    expect(toGridReference({ lat, lng })?.system).toBe(system);
  });

  it('truncates to the digits that the accuracy supports', () => {
    const texts = [undefined, 8, 65, 708, 5000].map(
      (accuracyM) => toGridReference({ lat: 52.65798, lng: 1.71605, accuracyM })?.text,
    );
    expect(texts).toEqual(['TG 5140 1317', 'TG 5140 1317', 'TG 514 131', 'TG 51 13', 'TG 5 1']);
  });

  it('never narrows a typed 2 km square to one of its 1 km squares', () => {
    expect(toGridReference(parsePosition('TQ37E').position!)?.text).toBe('TQ 3 7');
  });
});

// The center is TG 51409 13177.
it.each([
  [5, 'TG 514 131'],
  [12, 'TG 51 13'],
  [758, 'TG 5 1'],
  [1500, undefined],
])('finds the square that encloses a radius of %i m', (radiusM, expectedSquare) => {
  expect(findEnclosingSquare({ lat: 52.65798, lng: 1.71605 }, radiusM)).toBe(expectedSquare);
});

describe('parsePosition', () => {
  it.each([
    '51.51, -0.12',
    ' 51.51,-0.12\n',
    '51.51 -0.12',
    '51.51\t-.12',
    '(51.51, −0.12)',
    '51.51, – 0.12.',
    '51,51 -0,12',
    '51,51; -0,12',
    '51,51, -0,12',
    '51.51° N, 0.12° W',
    '51.51n 0.12w',
    'N51.51 W0.12',
    '0.12 West 51.51 North',
    'Lat: 51.51, Long: -0.12',
    'longitude -0.12 latitude 51.51',
    `51°30'36"N 0°07'12"W`,
    '51º 30′ 36″ N, 0º 7′ 12″ W',
    '51°30’36”N 0°7’12”W',
    'N 51° 30.600 W 000° 07.200',
    '51 30 36 -0 7 12',
    'geo:51.51,-0.12',
    'https://www.google.com/maps/place/Oak/@51.6,-0.2,15z/data=!3d51.51!4d-0.12',
    'https://www.google.com/maps/place/Oak/@51.6,-0.2,15z/data=!8m2!3d51.4!4d-0.3!3m4!8m2!3d51.51!4d-0.12',
  ])('reads %j', (text) => {
    const { position } = parsePosition(text);
    expect(position?.lat).toBeCloseTo(51.51, 8);
    expect(position?.lng).toBeCloseTo(-0.12, 8);
  });

  it.each([
    ['tq306783', 'TQ 306 783', 71],
    [' TQ 306\u00a0783 ', 'TQ 306 783', 71],
    ['TQ-306-783', 'TQ 306 783', 71],
    ['TQ306,783', 'TQ 306 783', 71],
    ['TQ3078', 'TQ 30 78', 708],
    ['NN 1666 7127', 'NN 1666 7127', 8],
    ['SW 342 252', 'SW 342 252', 71],
    ['j338740', 'J 338 740', 71],
    ['IJ 338 740', 'J 338 740', 71],
  ])('reads %j as the center of %s', (text, expectedText, accuracyM) => {
    const { position } = parsePosition(text);
    expect([toGridReference(position!)?.text, position?.accuracyM]).toEqual([expectedText, accuracyM]);
  });

  it('reads a tetrad', () => {
    const { position } = parsePosition('TQ37J');
    const { position: center } = parsePosition('TQ 33000 79000');
    expect(position?.lat).toBeCloseTo(center!.lat, 4);
    expect(position?.lng).toBeCloseTo(center!.lng, 4);
  });

  it.each([
    ['', /Enter a grid reference/],
    ['by the gate', /Enter a grid reference/],
    ['51.51', /Enter a grid reference/],
    ['51,51', /Enter a grid reference/],
    ['51.5.1', /Enter a grid reference/],
    ['51.51N 0.12N', /Enter a grid reference/],
    [`51°75'N 0°7'W`, /Enter a grid reference/],
    ['TQ30678', /two equal groups/],
    ['TQ 3062 78', /two equal groups/],
    ['ZZ306783', /ZZ is not a grid square/],
    ['530624, 178388', /its letters/],
    ['30 78', /its letters/],
    ['91.5, 0.1', /latitude must/],
    ['51.5, 181', /longitude must/],
    ['-0.12, 51.51', /wrong way round/],
  ])('explains why %j is refused', (text, expectedError) => {
    expect(parsePosition(text).error).toMatch(expectedError);
  });

  it('reads back every reference that it formats', () => {
    const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(createRange(51, 60), createRange(-4.5, 0), (lat, lng) => {
        const { text } = toGridReference({ lat, lng })!;
        expect(toGridReference(parsePosition(text).position!)?.text).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
