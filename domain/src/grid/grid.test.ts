import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePosition, toGridReference } from './index.ts';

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
    ['Jersey', 49.2, -2.13, 'utm30ed50'],
    ['Lihou', 49.46, -2.67, 'utm30ed50'],
    ['Alderney', 49.73, -2.16, 'utm30ed50'],
    ['Cap de la Hague', 49.72, -1.94, undefined],
    ['Carteret', 49.37, -1.8, undefined],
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
    ['WV 65 48', 'WV 65 48', 708],
    ['wa574074', 'WA 574 074', 71],
  ])('reads %j as the center of %s', (text, expectedText, accuracyM) => {
    const { position } = parsePosition(text);
    expect([toGridReference(position!)?.text, position?.accuracyM]).toEqual([expectedText, accuracyM]);
  });

  it.each([
    ['St Helier', 'WV 65 48', 49.185, -2.105],
    ['St Peter Port', 'WV 33 78', 49.456, -2.539],
    ['St Anne', 'WA 57 07', 49.714, -2.203],
  ])('puts %s in %s', (_name, text, lat, lng) => {
    expect(toGridReference({ lat, lng }, 2)?.text).toBe(text);
  });

  it.each([
    ['526600, 179000', 'TQ 26600 79000'],
    ['526600 179000', 'TQ 26600 79000'],
    ['526600,179000', 'TQ 26600 79000'],
    ['526600179000', 'TQ 26600 79000'],
    ['526,600 179,000', 'TQ 26600 79000'],
    ['526600.42\t179000.9', 'TQ 26600 79000'],
    ['526600mE 179000mN', 'TQ 26600 79000'],
    ['E526600 N179000', 'TQ 26600 79000'],
    ['Easting: 526600, Northing: 179000', 'TQ 26600 79000'],
    ['X=526600 Y=179000', 'TQ 26600 79000'],
    ['182500, 44800', 'SW 82500 44800'],
    ['447500, 1141300', 'HU 47500 41300'],
    ['243568, 416824', 'C 43568 16824'],
    ['565200, 5448600', 'WV 65200 48600'],
  ])('reads the easting and northing %j as %s', (text, expectedText) => {
    const { position, warning } = parsePosition(text);
    expect([toGridReference(position!, 5)?.text, warning]).toEqual([expectedText, undefined]);
  });

  it.each([
    ['TQ27NE', 'TQ 27 77'],
    ['tq27 sw', 'TQ 22 72'],
    ['TQ27/NW', 'TQ 22 77'],
    ['TQ 27 south-east', 'TQ 27 72'],
  ])('reads the 5 km quadrant %j, whose center is in %s', (text, expectedText) => {
    const { position } = parsePosition(text);
    expect([toGridReference(position!, 2)?.text, position?.accuracyM]).toEqual([expectedText, 3536]);
  });

  it.each([
    ['SW19', /not a postcode/],
    ['n16', /not a postcode/],
    ['IG10', /not a postcode/],
    ['SE1 9SE', /not a postcode/],
    ['333835, 374054', /on the OS grid/],
    ['91492, 11318', /on the OS grid/],
    ['SW 150 950', /at sea/],
    ['54.5, 1.5', /at sea/],
  ])('asks for a check of %j', (text, expectedWarning) => {
    expect(parsePosition(text)).toEqual({
      position: expect.anything(),
      warning: expect.stringMatching(expectedWarning),
    });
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
    ['30624 38388', /its letters/],
    ['306,783', /its letters/],
    ['926600, 179000', /outside Britain/],
    ['SW19 5AE', /can’t look up postcodes/],
    ['ec1a 1bb', /can’t look up postcodes/],
    ['BS8', /can’t look up postcodes/],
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
