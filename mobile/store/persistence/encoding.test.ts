import { expect, it, vi } from 'vitest';
import * as z from 'zod/mini';
import { decodeValue, encodeValue } from './encoding';

it('validates on writing, and on reading only if the text has changed', () => {
  const isLowerCase = vi.fn((label: string) => label === label.toLowerCase());
  const schema = z.object({ label: z.string().check(z.refine(isLowerCase)) });
  expect(() => encodeValue({ label: 'OAK' }, schema)).toThrow();

  const value = { label: 'oak 🌳 ,"checksum":1' };
  const text = encodeValue(value, schema);
  isLowerCase.mockClear();
  expect(decodeValue(text, schema)).toEqual(value);
  expect(isLowerCase).not.toHaveBeenCalled();

  expect(decodeValue(text.replace('oak', 'ash'), schema)?.label).toMatch(/^ash/);
  expect(decodeValue(text.replace('oak', 'OAK'), schema)).toBeUndefined();
});
