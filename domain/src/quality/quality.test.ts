import { expect, it } from 'vitest';
import { listDoubts } from './index.ts';

const KEW = { lat: 51.4789, lng: -0.2956 };

it.each([
  ['Kew', KEW.lat, KEW.lng, []],
  ['Brighton seafront', 50.8193, -0.1366, []],
  ['Lowestoft Ness', 52.4812, 1.7628, []],
  ['Tresco Abbey Garden', 49.9475, -6.3319, []],
  ['Millport', 55.7535, -4.9256, []],
  ['Eigg', 56.88, -6.14, []],
  ['Baltasound, Unst', 60.76, -0.86, []],
  ['Coney Island, Lough Neagh', 54.517, -6.551, []],
  ['Dingle', 52.14, -10.27, []],
  ['Douglas', 54.15, -4.48, []],
  ['St Helier', 49.186, -2.107, []],
  ['Alderney', 49.714, -2.205, []],
  ['the Irish Sea', 53.7, -5.3, ['atSea']],
  ['square SW19, off Cornwall', 50.69, -5.45, ['atSea']],
  ['6 km off Brighton', 50.76, -0.15, ['atSea']],
  ['Calais', 50.95, 1.86, ['outsideRegion']],
  ['Cherbourg', 49.63, -1.62, ['outsideRegion']],
  ['Kew with its coordinates swapped', KEW.lng, KEW.lat, ['outsideRegion']],
  ['latitude and longitude 0', 0, 0, ['outsideRegion']],
  ['the North Pole', 90, 0, ['outsideRegion']],
])('judges a position at %s', (_name, lat, lng, expectedDoubts) => {
  expect(listDoubts({ lat, lng })).toEqual(expectedDoubts);
});

it('accepts a position at sea whose accuracy reaches land', () => {
  expect(listDoubts({ lat: 50.76, lng: -0.15, accuracyM: 7072 })).toEqual([]);
  expect(listDoubts({ lat: 53.7, lng: -5.3, accuracyM: 7072 })).toEqual(['atSea']);
});

it('doubts a species only if recognition gave it a score below 5%', () => {
  expect(listDoubts({ ...KEW, confidence: 0.05 })).toEqual([]);
  expect(listDoubts({ ...KEW, confidence: 0.049 })).toEqual(['unsupportedByPhoto']);
  expect(listDoubts({ confidence: 0 })).toEqual(['noPosition', 'unsupportedByPhoto']);
});
