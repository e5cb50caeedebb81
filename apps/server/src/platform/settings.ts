import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { PLACEHOLDER } from './messages/template';

type Env = Record<string, string | undefined>;

export interface LenderSettings {
  lenderName: string;
  supportContact: string | null;
  paymentDetails: string | null;
  paymentUpiId: string | null;
}

export interface DemoSettings extends LenderSettings {
  port: number;
}

export interface SmtpSettings {
  url: string;
  from: string;
}

export interface SmsSettings {
  url: string;
  /** The template for a sign-in code. */
  text: string;
  /** The template for news. Without it, news goes by mail alone. */
  alertText?: string;
  /** What the gateway's answer holds when it has taken a message. */
  accepted?: string;
}

export interface S3Settings {
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings extends DemoSettings {
  host: string;
  databaseUrl: string;
  filesUrl: string;
  /** Present exactly when `filesUrl` is an `s3://` address. */
  s3?: S3Settings;
  smtp?: SmtpSettings;
  sms?: SmsSettings;
  tls?: { cert: string; key: string };
  codesPerHour?: number;
  /** Ready for Fastify's option of the same name. Without it, a proxy on this machine is believed. */
  trustProxy?: false | string | ((address: string, hop: number) => boolean);
}

/** Its message names the setting at fault and never its value, which may hold a password. */
export class SettingsError extends Error {
  override name = 'SettingsError';
}

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return bare === 'localhost' || loopback.check(bare, isIP(bare) === 6 ? 'ipv6' : 'ipv4');
}

const PORT_RANGE = 'must be a whole number from 0 to 65535';
const text = z.string('is required');
const address = (protocol: RegExp, example: string) =>
  text.pipe(z.url({ protocol, hostname: /./, abort: true, error: `must be an address like ${example}` }));
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const demo = z.object({
  PORT: text
    .regex(/^\d+$/, PORT_RANGE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RANGE))
    .default(4000),
  LENDER_NAME: text.default('EdLoan'),
  SUPPORT_CONTACT: text.optional(),
  PAYMENT_DETAILS: text.max(1000, 'must have at most 1000 characters').optional(),
  PAYMENT_UPI_ID: text
    .regex(/^[\w.-]{1,256}@[a-z][a-z0-9.]{1,63}$/i, 'must be a UPI ID like lender@bank')
    .optional(),
});

const database = z.object({
  // Not a URL check: pg also takes forms that are not URLs, such as a user with no host for a socket.
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must be an address like postgres://user:password@host/name',
  ),
});

const server = database.extend({
  HOST: text.default('127.0.0.1'),
  FILES_URL: text.regex(/^(?!\w+:\/\/)|^s3:\/\/[a-z0-9][a-z0-9.-]+\/?$/, 'must be a folder or s3://bucket'),
  TRUST_PROXY: text
    .refine(
      (list) =>
        /^(true|false|1|0)$/.test(list) ||
        list.split(',').every((one) => proxy.safeParse(one.trim()).success),
      "must be true, or the proxies' addresses or CIDR ranges with commas between them",
    )
    .optional(),
  CODES_PER_HOUR: text
    .regex(/^[1-9]\d{0,8}$/, 'must be a whole number above 0')
    .transform(Number)
    .optional(),
});

const s3 = z.object({
  S3_ENDPOINT: address(/^https?$/, 'https://files.lender.example'),
  S3_REGION: text.default('us-east-1'),
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
});

const smtp = z.object({
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.lender.example'),
  MAIL_FROM: text.regex(/\S@\S/, 'must be an e-mail address'),
});

const sms = z.object({
  SMS_URL: address(/^https?$/, 'https://sms.lender.example/send?to={to}&text={text}')
    .refine((url) => url.includes('{to}') && url.includes('{text}'), 'must hold {to} and {text}')
    .refine((url) => !new URL(url).username, 'must carry its user and password in the query'),
  SMS_TEXT: text.includes('{code}', 'must hold {code}').optional(),
  SMS_ALERT_TEXT: text
    .refine(
      (template) =>
        (template.match(PLACEHOLDER) ?? []).every((name) => ['{subject}', '{text}'].includes(name)),
      'may hold {subject} and {text}, and no other name in braces',
    )
    .optional(),
  SMS_ACCEPTED: text.optional(),
});

const tls = z.object({ TLS_CERT: text, TLS_KEY: text });

/** A blank value counts as unset, as service files and `.env` templates leave them. */
function withoutBlanks(env: Env): Env {
  return Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]));
}

function parse<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const result = schema.safeParse(withoutBlanks(env));
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
  );
}

function readS3(env: Env): S3Settings {
  const { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = parse(s3, env);
  return {
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
  };
}

function readSmtp(env: Env): Settings['smtp'] {
  const { SMTP_URL, MAIL_FROM } = parse(smtp, env);
  return { url: SMTP_URL, from: MAIL_FROM };
}

function readSms(env: Env, lenderName: string): Settings['sms'] {
  const { SMS_URL, SMS_TEXT, SMS_ALERT_TEXT, SMS_ACCEPTED } = parse(sms, env);
  return {
    url: SMS_URL,
    text: SMS_TEXT ?? `{code} is your ${lenderName} sign-in code. Do not share it.`,
    alertText: SMS_ALERT_TEXT,
    accepted: SMS_ACCEPTED,
  };
}

function readPem(setting: string, file: string): string {
  try {
    return readFileSync(file, 'utf8');
  } catch (error) {
    throw new SettingsError(
      `${setting} must name a readable PEM file (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
}

function readTls(env: Env): Settings['tls'] {
  const { TLS_CERT, TLS_KEY } = parse(tls, env);
  const pair = { cert: readPem('TLS_CERT', TLS_CERT), key: readPem('TLS_KEY', TLS_KEY) };
  try {
    createSecureContext(pair);
  } catch {
    throw new SettingsError('TLS_CERT and TLS_KEY must be a PEM certificate and its own unencrypted key.');
  }
  return pair;
}

function trustedProxies(setting: string | undefined): Settings['trustProxy'] {
  if (setting === 'false' || setting === '0') return false;
  // Fastify's own `true` believes the whole X-Forwarded-For header, whose start the caller writes.
  if (setting === 'true' || setting === '1') return (_address, hop) => hop === 0;
  return setting;
}

export function readDatabaseUrl(env: Env): string {
  return parse(database, env).DATABASE_URL;
}

export function readDemoSettings(env: Env): DemoSettings {
  const { PORT, LENDER_NAME, SUPPORT_CONTACT, PAYMENT_DETAILS, PAYMENT_UPI_ID } = parse(demo, env);
  return {
    port: PORT,
    lenderName: LENDER_NAME,
    supportContact: SUPPORT_CONTACT ?? null,
    // Service files cannot always hold a line break, so \n stands for one.
    paymentDetails: PAYMENT_DETAILS?.replaceAll('\\n', '\n') ?? null,
    paymentUpiId: PAYMENT_UPI_ID ?? null,
  };
}

export function readSettings(env: Env): Settings {
  const given = withoutBlanks(env);
  const { HOST, DATABASE_URL, FILES_URL, TRUST_PROXY, CODES_PER_HOUR } = parse(server, env);
  const common = readDemoSettings(env);
  const settings: Settings = {
    ...common,
    host: HOST,
    databaseUrl: DATABASE_URL,
    filesUrl: FILES_URL,
    s3: FILES_URL.startsWith('s3://') ? readS3(env) : undefined,
    smtp: given.SMTP_URL ? readSmtp(env) : undefined,
    sms: given.SMS_URL ? readSms(env, common.lenderName) : undefined,
    tls: given.TLS_CERT || given.TLS_KEY ? readTls(env) : undefined,
    codesPerHour: CODES_PER_HOUR,
    trustProxy: trustedProxies(TRUST_PROXY),
  };
  if (!settings.smtp && !settings.sms) {
    throw new SettingsError('Set SMTP_URL with MAIL_FROM, or SMS_URL: sign-in codes need a way to be sent.');
  }
  if (!isLoopback(HOST) && !settings.tls && !settings.trustProxy) {
    throw new SettingsError(
      'HOST reaches beyond this machine, which needs TLS: set TLS_CERT with TLS_KEY, or TRUST_PROXY if a proxy in front provides it.',
    );
  }
  return settings;
}
