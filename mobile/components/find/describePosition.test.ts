import { describePosition } from './labels';

it.each([
  [{ positionSource: 'rounded' }, 'TQ 30 78', '51.49, -0.12 · approximate'],
  [{ positionSource: 'rounded', accuracyM: 400 }, 'TQ 3 7', '51.49, -0.12 · approximate'],
  [{ positionSource: 'user', accuracyM: 24_460 }, 'TQ 3 7', '51.49000, -0.12000 · ±25\u00a0km'],
])('gives %o the grid reference that its accuracy supports', (fields, title, detail) => {
  expect(describePosition({ lat: 51.49, lng: -0.12, ...fields })).toEqual({
    title,
    detail: `OS grid · ${detail}`,
  });
});
