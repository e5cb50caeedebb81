import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { aboutLender } from '../../src/platform/about';
import { readDatabaseUrl, readDemoSettings, readSettings, SettingsError } from '../../src/platform/settings';
import { makeCertificate } from '../support/certificate';
import { scratchFolder } from '../support/scratch';

const least = {
  DATABASE_URL: 'postgres://edloan:hunter2@db.example/edloan',
  FILES_URL: '/srv/files',
  SMS_URL: 'https://sms.example/send?password=hunter2&to={to}&text={text}',
};
const s3 = {
  FILES_URL: 's3://loans',
  S3_ENDPOINT: 'https://files.example',
  S3_ACCESS_KEY_ID: 'edloan',
  S3_SECRET_ACCESS_KEY: 'hunter2',
};

describe('settings', () => {
  it('need only a database, a place for files and one way to send codes', () => {
    expect(readSettings({ ...least, PORT: '', SMTP_URL: ' ', LENDER_NAME: 'Vidya Finance' })).toEqual({
      port: 4000,
      host: '127.0.0.1',
      databaseUrl: least.DATABASE_URL,
      filesUrl: '/srv/files',
      sms: { url: least.SMS_URL, text: '{code} is your Vidya Finance sign-in code. Do not share it.' },
      lenderName: 'Vidya Finance',
      supportContact: null,
      paymentDetails: null,
      paymentUpiId: null,
    });
  });

  it.each([
    ['DATABASE_URL', { DATABASE_URL: undefined }],
    ['DATABASE_URL', { DATABASE_URL: 'mysql://root:hunter2@db.example/edloan' }],
    ['FILES_URL', { FILES_URL: '' }],
    ['FILES_URL', { FILES_URL: 'ftp://me:hunter2@files.example' }],
    ['FILES_URL', { ...s3, FILES_URL: 's3://key:hunter2@loans' }],
    ['S3_ENDPOINT', { ...s3, S3_ENDPOINT: undefined }],
    ['S3_ACCESS_KEY_ID', { ...s3, S3_ACCESS_KEY_ID: undefined, AWS_ACCESS_KEY_ID: 'ambient' }],
    ['PORT', { PORT: '65536' }],
    ['PORT', { PORT: '80a' }],
    ['SMS_URL', { SMS_URL: undefined }],
    ['SMS_URL', { SMS_URL: 'hunter2 {to} {text}' }],
    ['SMS_URL', { SMS_URL: 'https://sms.example/send?password=hunter2&to={to}' }],
    ['SMS_URL', { SMS_URL: 'https://me:hunter2@sms.example/?to={to}&text={text}' }],
    ['SMS_TEXT', { SMS_TEXT: 'Your code is {otp}' }],
    ['SMS_ALERT_TEXT', { SMS_ALERT_TEXT: 'News: {message}' }],
    ['PAYMENT_UPI_ID', { PAYMENT_UPI_ID: 'upi://pay?pa=vidya@hdfcbank' }],
    ['PAYMENT_DETAILS', { PAYMENT_DETAILS: 'x'.repeat(1001) }],
    ['SMTP_URL', { SMTP_URL: 'me:hunter2@mail.example', MAIL_FROM: 'loans@lender.example' }],
    ['MAIL_FROM', { SMTP_URL: 'smtp://me:hunter2@mail.example' }],
    ['TLS_KEY', { TLS_CERT: 'cert.pem' }],
    ['TLS_CERT', { TLS_CERT: '-----BEGIN hunter2', TLS_KEY: 'key.pem' }],
    ['TRUST_PROXY', { TRUST_PROXY: '10.0.0.0/8, anyone' }],
    ['HOST', { HOST: '0.0.0.0' }],
    ['HOST', { HOST: '::', TRUST_PROXY: 'false' }],
    ['HOST', { HOST: '127.0.0.1.lender.example' }],
  ])('name %s, and no secret, when given %j', (setting, change) => {
    const read = () => readSettings({ ...least, ...change });
    expect(read).toThrow(SettingsError);
    expect(read).toThrow(setting);
    expect(read).not.toThrow('hunter2');
  });

  it.each(['localhost', '127.0.0.2', '::1'])('allow plain HTTP on %s', (HOST) => {
    expect(readSettings({ ...least, HOST }).host).toBe(HOST);
  });

  it('allow any host with a certificate and its own key', () => {
    const folder = scratchFolder();
    const [ours, other] = [makeCertificate(folder), makeCertificate(folder)];
    expect(readSettings({ ...least, ...ours, HOST: '0.0.0.0' }).tls?.cert).toContain('BEGIN CERTIFICATE');
    expect(() => readSettings({ ...least, ...ours, TLS_KEY: other.TLS_KEY })).toThrow('TLS_CERT and TLS_KEY');
  });

  it.each([
    ['true', '10.0.0.7'],
    ['1', '10.0.0.7'],
    ['10.0.0.0/24, ::1', '203.0.113.9'],
    ['192.0.2.1', '10.0.0.1'],
  ])("with TRUST_PROXY=%s take %s as the caller's address", async (TRUST_PROXY, caller) => {
    const { trustProxy } = readSettings({ ...least, HOST: '0.0.0.0', TRUST_PROXY });
    const app = Fastify({ trustProxy }).get('/', async (request) => request.ip);
    const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.9, 10.0.0.7' };
    expect((await app.inject({ url: '/', remoteAddress: '10.0.0.1', headers })).body).toBe(caller);
  });

  it('ask other commands only for what they use', () => {
    expect(readDatabaseUrl({ DATABASE_URL: least.DATABASE_URL, PORT: 'x' })).toBe(least.DATABASE_URL);
    expect(() => readDatabaseUrl({})).toThrow('DATABASE_URL is required.');
    expect(readDemoSettings({ PORT: '0', DATABASE_URL: 'x', SUPPORT_CONTACT: '1800 000 000' })).toEqual({
      port: 0,
      lenderName: 'EdLoan',
      supportContact: '1800 000 000',
      paymentDetails: null,
      paymentUpiId: null,
    });
  });

  it('give the ways to pay, with \\n for a new line', () => {
    const payment = {
      PAYMENT_DETAILS: 'Account 1234\\nIFSC HDFC0000001',
      PAYMENT_UPI_ID: 'vidya.loans@hdfcbank',
    };
    expect(aboutLender(readSettings({ ...least, ...payment }))).toMatchObject({
      payment_details: 'Account 1234\nIFSC HDFC0000001',
      payment_upi_id: 'vidya.loans@hdfcbank',
    });
  });
});
