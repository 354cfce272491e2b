import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export class SettingsError extends Error {}

const mustBe = (what: string): { error: string } => ({ error: `must be ${what}` });

const isProxyAddress = (address: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(address) || ipaddr.isValid(address) || ipaddr.isValidCIDR(address);

const environment = z
  .object({
    DATABASE_URL: z
      .string(mustBe('set'))
      .regex(/^postgres(ql)?:\/\//, mustBe('like postgres://user:password@host/database')),
    SMTP_URL: z.url({ protocol: /^smtps?$/, ...mustBe('like smtps://user:password@host') }),
    PUBLIC_URL: z.url({ protocol: /^https?$/, ...mustBe('like https://berlina.example.com') }),
    APP_SECRET: z
      .string(mustBe('set'))
      .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, mustBe('32 or more random characters')),
    MAIL_FROM: z.email(mustBe('an email address')).optional(),
    DAILY_MAIL_LIMIT: z.coerce.number(mustBe('a number')).min(1, mustBe('at least 1')).default(2000),
    ALLOW_PRIVATE_MAILBOXES: z.stringbool(mustBe('true or false')).default(false),
    PORT: z.coerce.number(mustBe('a number')).min(0, mustBe('a port')).max(65535, mustBe('a port')).default(3000),
    HOST: z.string().default('0.0.0.0'),
    APP_ID: z.string().default('com.berlina.app'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, mustBe('10 capitals and digits'))
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .regex(/^([A-F\d:]{95}(,\s*|$))+$/, mustBe('fingerprints like 14:6D:E9:…'))
      .optional(),
    TRUST_PROXY: z
      .string()
      .refine((list) => list.split(/\s*,\s*/).every(isProxyAddress), mustBe('a list of addresses, like 10.0.0.0/8'))
      .default('loopback'),
    REGISTRATION_OPEN: z.stringbool(mustBe('true or false')).default(true),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info'], mustBe('silent, error, warn or info')).default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    secret: env.APP_SECRET,
    mailFrom: env.MAIL_FROM ?? `berlina@${new URL(env.PUBLIC_URL).hostname}`,
    dailyMailLimit: env.DAILY_MAIL_LIMIT,
    allowPrivateMailboxes: env.ALLOW_PRIVATE_MAILBOXES,
    port: env.PORT,
    host: env.HOST,
    trustProxy: env.TRUST_PROXY,
    appId: env.APP_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidFingerprints: env.ANDROID_CERT_SHA256?.match(/[^,\s]+/g),
    registrationOpen: env.REGISTRATION_OPEN,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof environment>;

export function readSettings(env: Record<string, string | undefined>): Settings {
  // A line such as `PORT=` in an environment file leaves the setting unset.
  const { data, error } = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SettingsError(['Berlina cannot start with these settings:', ...faults].join('\n'));
}
