import { describe, expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/leafmark',
  SMTP_URL: 'smtps://user:password@mail.example.org',
  MAIL_FROM: 'Leafmark <hello@example.org>',
};

describe('parseConfig', () => {
  it('applies defaults to unset and empty variables', () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '', RESEARCH_TOKEN: ' ' })).toMatchObject({
      mailFrom: { name: 'Leafmark', address: 'hello@example.org' },
      port: 4000,
      researchToken: undefined,
      trustProxy: 0,
    });
  });

  it('names every missing variable at once', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/s);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost'],
    ['SMTP_URL', 'mail.example.org'],
    ['MAIL_FROM', 'Leafmark'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'example.org'],
    ['RESEARCH_TOKEN', 'short'],
    ['TRUST_PROXY', 'true'],
    ['IDENTIFY_RATE_LIMIT_PER_MINUTE', 'many'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
  });

  it.each([
    ['2', 2],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('reads TRUST_PROXY=%s', (value, expectedSetting) => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: value }).trustProxy).toEqual(expectedSetting);
  });
});
