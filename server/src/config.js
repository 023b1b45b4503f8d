import {parseFields} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {DEFAULT_POOL_SIZE} from './lib/database.js';

const BYTES_PER_MIB = 2 ** 20;

export class ConfigError extends Error {}

function createUrlSchema(protocolPattern, example) {
  const message = `must be an address such as ${example}`;
  return z.string(message).regex(protocolPattern, message);
}

function createIntegerSchema(min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int().min(min).max(max);
}

const LOG_LEVELS = [
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
  'silent',
];

const proxyAddressSchema = z
  .union(
    [
      z.ipv4(),
      z.ipv6(),
      z.cidrv4(),
      z.cidrv6(),
      z.enum(['loopback', 'linklocal', 'uniquelocal']),
    ],
    'must be a comma-separated list of IP addresses or CIDR ranges',
  )
  .refine(address => !address.endsWith('/0'), 'must not trust every address');

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@localhost:5432/tallyday',
  ),
  JWT_SECRET: z.string('must have 32 characters or more').min(32),
  SMTP_URL: createUrlSchema(
    /^smtps?:\/\/./,
    'smtps://user:password@mail.example.com',
  ).refine(
    url => URL.canParse(url),
    'must be a valid URL, with its password percent-encoded',
  ),
  MAIL_FROM: z.string('must be an e-mail address').regex(/\S@\S/),
  UPLOAD_DIRECTORY: z.string('must be the path of a writable directory'),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65535).default(3000),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
  TRUST_PROXY: z
    .string()
    .transform(text => text.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  REGISTRATION_LIMIT_PER_HOUR: createIntegerSchema(0, 1e9).default(20),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 1000).default(DEFAULT_POOL_SIZE),
  DATABASE_TIMEOUT_SECONDS: createIntegerSchema(1, 3600).default(10),
  SHUTDOWN_TIMEOUT_SECONDS: createIntegerSchema(1, 3600).default(20),
  PHOTO_STORAGE_MIB_PER_PERSON: createIntegerSchema(1, 1e6).default(1024),
  MIN_FREE_DISK_MIB: createIntegerSchema(1, 1e9).default(100),
});

/** Reads the settings from `environment`; a blank variable counts as unset. */
export function readConfig(environment) {
  const variables = Object.fromEntries(
    Object.keys(environmentSchema.shape).map(name => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const {value, fields} = parseFields(environmentSchema, variables);
  if (fields) {
    throw new ConfigError(
      Object.entries(fields)
        .map(([name, message]) => `${name} ${message}.`)
        .join('\n'),
    );
  }
  return {
    databaseUrl: value.DATABASE_URL,
    jwtSecret: value.JWT_SECRET,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    uploadDirectory: value.UPLOAD_DIRECTORY,
    host: value.HOST,
    port: value.PORT,
    logLevel: value.LOG_LEVEL,
    trustProxy: value.TRUST_PROXY ?? false,
    registrationLimitPerHour: value.REGISTRATION_LIMIT_PER_HOUR,
    databasePoolSize: value.DATABASE_POOL_SIZE,
    databaseTimeoutMs: value.DATABASE_TIMEOUT_SECONDS * 1000,
    shutdownTimeoutMs: value.SHUTDOWN_TIMEOUT_SECONDS * 1000,
    photoBytesPerPerson: value.PHOTO_STORAGE_MIB_PER_PERSON * BYTES_PER_MIB,
    minFreeDiskBytes: value.MIN_FREE_DISK_MIB * BYTES_PER_MIB,
  };
}
