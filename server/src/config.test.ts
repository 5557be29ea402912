import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://localhost/putlog',
  JWT_SECRET: 'a'.repeat(32),
  PUBLIC_URL: ' https://Putlog.example.com/ ',
  PHOTO_DIRECTORY: 'photos',
};

it('applies defaults and reduces PUBLIC_URL to its origin', () => {
  expect(readConfig({ ...REQUIRED_VARIABLES, PORT: '', SMTP_URL: '' })).toMatchObject({
    PUBLIC_URL: 'https://putlog.example.com',
    PORT: 3000,
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', (name) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: ' ' })).toThrow(`${name} is required`);
});

it.each([
  ['JWT_SECRET', 'short', 'JWT_SECRET must have at least 32 characters'],
  ['PUBLIC_URL', 'putlog.example.com', 'PUBLIC_URL must be an http(s) URL'],
  ['PUBLIC_URL', 'https://example.com/putlog', 'PUBLIC_URL must not have a path'],
  ['PUBLIC_URL', 'http://putlog.example.com', 'PUBLIC_URL must use https'],
  ['PUBLIC_URL', 'http://192.0.2.1:3000', 'PUBLIC_URL must use https'],
  ['PUBLIC_URL', 'http://localhost.example.com', 'PUBLIC_URL must use https'],
  ['PORT', '70000', 'PORT must be an integer from 0 to 65535'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, true', 'TRUSTED_PROXIES must list IP addresses'],
  ['SMTP_URL', 'smtp://localhost', 'EMAIL_FROM is required with SMTP_URL'],
  ['CHECKOUT_URL', 'https://example.com', 'BILLING_WEBHOOK_SECRET is required with CHECKOUT_URL'],
  ['BILLING_WEBHOOK_SECRET', 'secret', 'BILLING_WEBHOOK_SECRET must be whsec_'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(expectedMessage);
});

it.each(['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000'])(
  'accepts the loopback PUBLIC_URL %s',
  (url) => {
    expect(readConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: url }).PUBLIC_URL).toBe(url);
  },
);

it('accepts every variable of .env.example', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const variables = {
    ...parseEnv(example.replaceAll(/^# (?=[A-Z_]+=)/gm, '')),
    JWT_SECRET: REQUIRED_VARIABLES.JWT_SECRET,
    BILLING_WEBHOOK_SECRET: `whsec_${Buffer.alloc(32).toString('base64')}`,
  };

  expect(Object.keys(readConfig(variables)).sort()).toEqual(Object.keys(variables).sort());
});
