import path from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const integerSetting = (min, max) => z.coerce.number().int().min(min).max(max);

const isHopCount = text => /^\d+$/.test(text);

const isSubnet = text =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) ||
  ipaddr.isValid(text) ||
  ipaddr.isValidCIDR(text);

// Express reads a number as a hop count and a string as a list of subnets.
const trustProxySetting = z
  .string()
  .refine(
    text => isHopCount(text) || text.split(/\s*,\s*/).every(isSubnet),
    'must be a hop count or a comma-separated list of subnets',
  )
  .transform(text => (isHopCount(text) ? Number(text) : text));

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Parses 'first-last' into a pair whose members both satisfy `isValidBound`. */
const rangeSetting = (isValidBound, defaultRange) =>
  z
    .string()
    .default(defaultRange)
    .transform(text =>
      text
        .trim()
        .toLowerCase()
        .split(/\s*[-–]\s*/),
    )
    .refine(
      bounds => bounds.length === 2 && bounds.every(isValidBound),
      `must be a range such as ${defaultRange}`,
    );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: integerSetting(2, 200).default(10),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  MEDIA_DIRECTORY: z.string(),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be an http:// or https:// URL',
  }),
  SUPPORT_EMAIL: z.string().pipe(z.email('must be an e-mail address')),
  SUPPORT_PHONE: z
    .string()
    .regex(/^\+?[\d ]{7,20}$/, 'must be a phone number')
    .optional(),
  SUPPORT_DAYS: rangeSetting(day => WEEKDAYS.includes(day), 'mon-fri'),
  SUPPORT_HOURS: rangeSetting(
    time => /^([01]\d|2[0-3]):[0-5]\d$/.test(time),
    '08:00-17:00',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSetting(0, 65535).default(3000),
  TRUST_PROXY: trustProxySetting.default('loopback'),
  BCRYPT_COST: integerSetting(4, 16).default(12),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export class ConfigError extends Error {}

/** Throws one ConfigError that names every missing or invalid variable. */
export const loadConfig = env => {
  const nonEmptyEntries = Object.entries(env).filter(
    ([, value]) => value !== '',
  );
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
    { error: issue => (issue.input === undefined ? 'is required' : undefined) },
  );
  if (error) {
    const lines = error.issues.map(
      issue => `  ${issue.path[0]}: ${issue.message}`,
    );
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    tokenSecret: data.TOKEN_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    mediaDirectory: path.resolve(data.MEDIA_DIRECTORY),
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    support: {
      email: data.SUPPORT_EMAIL,
      phone: data.SUPPORT_PHONE ?? null,
      weekdayRange: data.SUPPORT_DAYS.map(day => WEEKDAYS.indexOf(day)),
      timeRange: data.SUPPORT_HOURS,
    },
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    bcryptCost: data.BCRYPT_COST,
    logLevel: data.LOG_LEVEL,
  };
};
