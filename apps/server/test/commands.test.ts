import { readFileSync } from 'node:fs';
import https from 'node:https';
import { describe, expect, it, onTestFinished } from 'vitest';
import { demoApi } from '../../../e2e/support/api';
import { BORROWER } from '../../../e2e/support/sessions';
import { makeCertificate } from './support/certificate';
import { createTestDatabase, hasPostgres } from './support/postgres';
import { runCli, startServer } from './support/process';
import { scratchFolder } from './support/scratch';
import { startSmsGateway } from './support/sms-gateway';

/** Loopback's port 1 has no listener: these are for runs that must end before they connect. */
const unreachable = () => ({
  DATABASE_URL: 'postgres://edloan:hunter2@127.0.0.1:1/edloan',
  FILES_URL: scratchFolder(),
  SMS_URL: 'http://127.0.0.1:1/?to={to}&text={text}',
  PORT: '0',
});

async function start(command, env) {
  const server = await startServer(command, env);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

/** Asks a command for its help, then each command that the help lists, and gives the names of them all. */
async function commandsWithHelp(words = []) {
  const name = ['edloan', ...words].join(' ');
  const { status, stdout } = await runCli([...words, '--help']);
  expect(stdout).toContain(`Usage: ${name} [options]`);
  expect(status).toBe(0);
  const listed = /^Commands:\n(.*?)^ {2}help /ms.exec(stdout)?.[1].match(/(?<=^ {2})[\w-]+/gm) ?? [];
  return [name, ...(await Promise.all(listed.map((word) => commandsWithHelp([...words, word])))).flat()];
}

it('every command has --help, which needs no settings', async () => {
  expect(await commandsWithHelp()).toEqual(
    expect.arrayContaining([
      'edloan demo',
      'edloan serve',
      'edloan import',
      'edloan staff add',
      'edloan tranche void',
      'edloan unlock',
    ]),
  );
});

describe('edloan serve refuses to start', () => {
  it.each([
    ['beyond loopback without TLS', { HOST: '0.0.0.0' }, /HOST.*TLS_CERT.*TRUST_PROXY/],
    ['without a way to send codes', { SMS_URL: '' }, /SMTP_URL.*SMS_URL/],
    ['without a database', { DATABASE_URL: '' }, /DATABASE_URL/],
    ['when the database is away', {}, /DATABASE_URL|database/i],
  ])('%s, and says why without a stack trace or a password', async (_case, change, reason) => {
    const { status, stderr, output } = await runCli(['serve'], { ...unreachable(), ...change });
    expect(stderr).toMatch(reason);
    expect(output).not.toMatch(/hunter2|^\s+at /m);
    expect(status).toBe(1);
  });
});

describe('edloan demo', () => {
  it('serves the sample book, on loopback and off the database, whatever the settings say', async () => {
    const demo = await start('demo', { ...unreachable(), HOST: '127.0.0.2' });
    const borrower = await demoApi(demo.url, BORROWER);
    expect((await borrower.get('/loans')).items).not.toEqual([]);
    await expect(fetch(`http://127.0.0.2:${new URL(demo.url).port}/health`)).rejects.toThrow();
  });
});

describe.skipIf(!hasPostgres)('edloan serve', () => {
  async function settings() {
    const [database, gateway] = await Promise.all([createTestDatabase(), startSmsGateway()]);
    onTestFinished(async () => void (await Promise.all([database.drop(), gateway.stop()])));
    return { DATABASE_URL: database.url, FILES_URL: scratchFolder(), ...gateway.env };
  }

  it('answers over TLS with the given certificate, and not over plain HTTP', async () => {
    const tls = makeCertificate(scratchFolder());
    const { url } = await start('serve', { ...(await settings()), ...tls });
    const status = await new Promise((resolve, reject) => {
      const options = { ca: readFileSync(tls.TLS_CERT), agent: false };
      https.get(`${url}/health`, options, (reply) => resolve(reply.resume().statusCode)).on('error', reject);
    });
    expect(status).toBe(200);
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
  });

  it('ends cleanly when asked to, and starts again on the same database', async () => {
    const env = await settings();
    expect(await (await start('serve', env)).stop()).toBe(0);
    const { url } = await start('serve', env);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });
});
