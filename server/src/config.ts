import path from 'node:path';

import { z } from 'zod';

// This file runs from server/src and, bundled, from server/dist.
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a postgres:// URL',
});

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'must be an email address' }).regex(/^[^\r\n]+@[^\r\n]+$/),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be from 0 to 65535' })
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z.string().default(''),
  WEB_DIRECTORY: z.string().min(1).default('dist'),
  GEOCODER_INDEX: z.string().min(1).default('build/map/geocoder.bin'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type LogLevel = z.output<typeof environmentSchema>['LOG_LEVEL'];

export interface ServerConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** The origin at which users reach the server, with no trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  webDirectory: string;
  geocoderIndexPath: string;
  logLevel: LogLevel;
}

type Environment = Record<string, string | undefined>;

/** The error names each invalid variable but not its value, which may contain a password. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function readConfig(environment: Environment): ServerConfig {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUST_PROXY.split(/[\s,]+/).filter(Boolean),
    webDirectory: path.resolve(ROOT_DIRECTORY, values.WEB_DIRECTORY),
    geocoderIndexPath: path.resolve(ROOT_DIRECTORY, values.GEOCODER_INDEX),
    logLevel: values.LOG_LEVEL,
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
