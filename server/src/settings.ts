import {z} from 'zod';
import {DEFAULT_POOL_SIZE} from './database/open';

function address(protocol: RegExp, example: string): z.ZodString {
  const advice = `set it to an address like ${example}`;
  return z
    .string(advice)
    .refine(text => protocol.test(text) && URL.canParse(text), advice);
}

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const advice = `use a whole number from ${min} to ${max}`;
  return z.coerce.number(advice).int(advice).min(min, advice).max(max, advice);
}

/** Values with commas between them. */
function list(value: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(',').map(part => part.trim()))
    .pipe(z.array(value));
}

const SENDER =
  'set it to the sender of mail, like Dayhaul <no-reply@example.com>';

const proxy = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'list IP addresses or ranges, like 10.0.0.0/8',
);

const settingsSchema = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@host:5432/dayhaul',
  ),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(SENDER).includes('@', SENDER),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(DEFAULT_POOL_SIZE),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  TRUSTED_PROXIES: list(proxy).optional(),
  PASSKEY_RP_ID: z
    .hostname('use a bare domain, like dayhaul.example.com')
    .optional(),
  PASSKEY_ORIGINS: list(
    z.url('list origins, like https://dayhaul.example.com'),
  ).optional(),
  APPLE_APP_IDS: list(
    z
      .string()
      .regex(
        /^[A-Z0-9]{10}\.\S+$/,
        'list app ids, each a team id, a dot and a bundle id',
      ),
  ).optional(),
  ANDROID_PACKAGE: z.string().default('com.dayhaul.app'),
  ANDROID_CERT_FINGERPRINTS: list(
    z
      .string()
      .toUpperCase()
      .regex(
        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
        'list SHA-256 fingerprints as keytool prints them',
      ),
  ).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every setting at fault, and quotes none. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const {data, error} = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(
      ({path, message}) => `${String(path[0])}: ${message}`,
    );
    throw new Error(problems.join('\n'));
  }
  return data;
}
