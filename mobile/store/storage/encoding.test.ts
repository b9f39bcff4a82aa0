import { expect, it, vi } from 'vitest';
import * as z from 'zod/mini';
import { decodeValue, encodeValue } from './encoding';

it('validates on writing, and on reading only if the text has changed', () => {
  const isLowerCase = vi.fn((label: string) => label === label.toLowerCase());
  const format = { schema: z.object({ label: z.string().check(z.refine(isLowerCase)) }), migrations: [] };
  expect(() => encodeValue({ label: 'OAK' }, format)).toThrow();

  const value = { label: 'oak 🌳 ,"checksum":1' };
  const text = encodeValue(value, format);
  isLowerCase.mockClear();
  expect(decodeValue(text, format)).toEqual(value);
  expect(isLowerCase).not.toHaveBeenCalled();

  expect(decodeValue(text.replace('oak', 'ash'), format)?.label).toMatch(/^ash/);
  expect(decodeValue(text.replace('oak', 'OAK'), format)).toBeUndefined();
});

it('runs each later migration on an intact older value, and refuses a newer one', () => {
  const version1 = { schema: z.object({ label: z.string() }), migrations: [] };
  const version3 = {
    schema: z.object({ name: z.string(), count: z._default(z.int(), 1) }),
    migrations: [({ label }) => ({ title: label }), ({ title }) => ({ name: title })],
  };
  expect(decodeValue(encodeValue({ label: 'oak' }, version1), version3)).toEqual({ name: 'oak', count: 1 });
  expect(decodeValue(encodeValue({ name: 'oak', count: 1 }, version3), version1)).toBeUndefined();
});
