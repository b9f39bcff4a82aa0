import { describe, expect, it } from 'vitest';
import { emailSchema, signInCodeSchema } from './auth.ts';

describe('emailSchema', () => {
  it.each([
    [' Walker@Example.ORG\n', 'walker@example.org'],
    ['\u202awalker+oak@example.co.uk\u202c\u00a0', 'walker+oak@example.co.uk'],
    ['o\u2019walker@example.org', "o'walker@example.org"],
  ])('normalizes %j', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail);
  });

  it.each([
    '',
    'walker',
    'walker@example',
    'a b@example.org',
    'a@example..org',
    `${'a'.repeat(250)}@example.org`,
  ])('refuses input %#', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('signInCodeSchema', () => {
  it.each(['012345', ' 012 345\n', '012-345', '012\u00a0345\u200b', '０１２３４５'])(
    'normalizes %j',
    (input) => {
      expect(signInCodeSchema.parse(input)).toBe('012345');
    },
  );

  it.each(['', '12345', '1234567', '12345a'])('refuses %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});
