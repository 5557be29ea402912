import { existsSync } from 'node:fs';
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAME_PATTERN = /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/;

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true, error: 'must be an http(s) URL' });

/** The web app needs locks, the camera and a service worker, which need a secure context. */
function isSecureOrigin(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAME_PATTERN.test(hostname);
}

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
    JWT_SECRET: z
      .string()
      .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    PUBLIC_URL: httpUrlSchema
      .refine((url) => new URL(url).pathname === '/', 'must not have a path')
      .refine(isSecureOrigin, 'must use https, unless its host is localhost or a loopback address')
      .transform((url) => new URL(url).origin),
    PHOTO_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65_535)
      .default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'must list IP addresses or CIDR ranges',
          ),
        ),
      )
      .optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    SUPPORT_EMAIL: z.email('must be an email address').optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }).optional(),
    EMAIL_FROM: z.string().includes('@', 'must contain an email address').optional(),
    CHECKOUT_URL: httpUrlSchema.optional(),
    BILLING_WEBHOOK_SECRET: z
      .string()
      .regex(
        /^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
        'must be whsec_ followed by at least 24 bytes in base64',
      )
      .optional(),
  })
  .refine((config) => !config.SMTP_URL || config.EMAIL_FROM, {
    path: ['EMAIL_FROM'],
    error: 'is required with SMTP_URL',
  })
  .refine((config) => !config.CHECKOUT_URL || config.BILLING_WEBHOOK_SECRET, {
    path: ['BILLING_WEBHOOK_SECRET'],
    error: 'is required with CHECKOUT_URL',
  });

export type Config = z.infer<typeof configSchema>;

/** A blank variable counts as unset. The error names each invalid variable, but no value. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value = '']) => [name, value.trim()] as const)
      .filter(([, value]) => value !== ''),
  );
  const { data, error } = configSchema.safeParse(variables);
  if (data) return data;

  const issueLines = error.issues.map(({ path, code, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in variables || code === 'custom' ? message : 'is required'}`;
  });
  throw new Error(['Invalid settings (see .env.example):', ...issueLines].join('\n'));
}

/** Reads the process environment, over the working directory's .env file if there is one. */
export function loadConfig(): Config {
  if (existsSync('.env')) process.loadEnvFile();
  return readConfig(process.env);
}
