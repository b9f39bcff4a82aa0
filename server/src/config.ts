import ipaddr from 'ipaddr.js';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as z from 'zod';

const MIN_RESEARCH_TOKEN_LENGTH = 16;
const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

const mailboxSchema = z
  .string('must be set, for example to "Leafmark <hello@example.org>"')
  .transform((mailbox) => parseAddresses(mailbox, { flatten: true })[0])
  .pipe(z.object({ name: z.string(), address: z.string().regex(/.@./, 'must hold an email address') }));

/** Express's `trust proxy` setting. `true` is refused: it would let a client choose its own address. */
const trustProxySchema = z
  .string()
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value.split(/\s*,\s*/)))
  .refine(
    (value) =>
      typeof value === 'number' ||
      value.every(
        (entry) => NAMED_SUBNETS.includes(entry) || ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry),
      ),
    'must be a count of proxy hops or a comma-separated list of proxy addresses or subnets',
  );

const configSchema = z
  .object({
    DATABASE_URL: z
      .string('must be set, for example to postgres://user:password@host/leafmark')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: mailboxSchema,
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
    MODEL_DIRECTORY: z.string().optional(),
    MAP_TILES_FILE: z.string().optional(),
    RESEARCH_TOKEN: z
      .string()
      .min(MIN_RESEARCH_TOKEN_LENGTH, `must be at least ${MIN_RESEARCH_TOKEN_LENGTH} characters`)
      .optional(),
    TRUST_PROXY: trustProxySchema.default(0),
    IDENTIFY_RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().min(1).default(60),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ''),
    modelDirectory: variables.MODEL_DIRECTORY,
    mapTilesFile: variables.MAP_TILES_FILE,
    researchToken: variables.RESEARCH_TOKEN,
    trustProxy: variables.TRUST_PROXY,
    identifyRateLimitPerMinute: variables.IDENTIFY_RATE_LIMIT_PER_MINUTE,
  }));

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** Empty variables count as unset. The error names every invalid variable and none of the values. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}
