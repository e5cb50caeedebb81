// Installs the package outside the checkout, from a tarball and from this repository's last commit, and uses it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { startMailServer } from '../apps/server/test/support/mail-server';
import { startPostgres } from '../apps/server/test/support/postgres';
import { runCli, startServer, type Installation } from '../apps/server/test/support/process';
import { apiClient, demoApi } from '../e2e/support/api';
import { BORROWER, STAFF } from '../e2e/support/sessions';
import { publishStatement } from '../e2e/support/statements';

const BOOK = {
  customers: 'customer_id,name,mobile,email,type\n20000001,Asha Rao,9876543210,asha@student.example,student',
  loans:
    'loan_number,customer_id,product,security,sanctioned_amount,annual_rate,tenure_months,repayment_mode,due_day\n' +
    'EDU1,20000001,student_domestic,unsecured,2000000,12,120,full_emi,5',
  events: 'loan_number,reference,kind,date,amount\nEDU1,UTR000000000001,disbursement,2026-01-05,600000',
};

const run = (cwd: string, program: string, ...args: string[]) =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function download(url: string, token?: string) {
  const reply = await fetch(url, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  assert.equal(reply.status, 200, url);
  return { type: reply.headers.get('content-type') ?? '', body: await reply.text() };
}

async function checkWebApp(origin: string) {
  const script = /<script src="([^"]+)"/.exec((await download(origin)).body)?.[1];
  assert.ok(script, 'The page loads no script.');
  const bundle = await download(origin + script);
  assert.match(bundle.type, /javascript/);
  // Fonts sit under a path with node_modules in it, which packing is apt to drop.
  const font = /"(\/app\/assets\/[^"]+\.ttf)"/.exec(bundle.body)?.[1];
  assert.ok(font, 'The script names no font.');
  assert.match((await download(origin + font)).type, /font/);
}

async function checkDemo(installation: Installation) {
  const demo = await startServer('demo', {}, installation);
  await checkWebApp(demo.url);
  const api = await demoApi(demo.url, BORROWER);
  const [loan] = (await api.get('/loans')).items;
  // A PDF needs the worker and the fonts, neither of which start-up touches.
  const document = await api.post(`/loans/${loan.id}/documents`, { kind: 'amortisation' });
  assert.match((await download(`${demo.url}/documents/${document.id}/file`, api.token)).body, /^%PDF-/);
  // An uploaded PDF is opened by another worker, with WebAssembly of its own.
  await publishStatement(await demoApi(demo.url, STAFF), loan.id);
  await demo.stop();
}

async function checkImportAndServe(installation: Installation) {
  const [postgres, mail] = await Promise.all([startPostgres(), startMailServer()]);
  try {
    const env = { DATABASE_URL: postgres.url, FILES_URL: 'files', ...mail.env };
    const flags = Object.entries(BOOK).flatMap(([name, rows]) => {
      writeFileSync(path.join(installation.cwd, `${name}.csv`), rows);
      return [`--${name}`, `${name}.csv`];
    });
    const imported = await runCli(['import', ...flags], env, installation);
    assert.equal(imported.status, 0, imported.output);

    const server = await startServer('serve', env, installation);
    await checkWebApp(server.url);
    const visitor = apiClient(server.url);
    const { challenge_id } = await visitor.post('/auth/identify', { identifier: '20000001' });
    const { token } = await visitor.post('/auth/verify', {
      challenge_id,
      code: mail.codeFor('asha@student.example'),
    });
    const [loan] = (await apiClient(server.url, token).get('/loans')).items;
    assert.equal(loan.available_limit, 14_00_000_00);
    await server.stop();
  } finally {
    await Promise.all([postgres.stop(), mail.stop()]);
  }
}

const scratch = mkdtempSync(path.join(tmpdir(), 'edloan-package-'));
try {
  const tarball = path.join(scratch, run('.', 'npm', 'pack', '--silent', '--pack-destination', scratch));
  for (const source of [tarball, `git+${pathToFileURL(process.cwd())}`]) {
    const cwd = mkdtempSync(path.join(scratch, 'lender-'));
    writeFileSync(path.join(cwd, 'package.json'), '{}');
    run(cwd, 'npm', 'install', '--loglevel=error', source);
    assert.match(run(cwd, 'npx', '--no', '--', 'edloan', '--help'), /Usage: edloan/);
    const installation = { nodeArgs: ['node_modules/.bin/edloan'], cwd };
    await checkDemo(installation);
    await checkImportAndServe(installation);
    console.log(`demo, import and serve work when installed from ${source}`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
