import { readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { raiseAlerts } from '../../src/modules/alerts/raise';
import { smsSender } from '../../src/platform/messages/sms';
import { hasKannel, startKannel } from '../support/kannel';
import { alertWithNews } from '../support/news';
import { createTestDatabase, hasPostgres } from '../support/postgres';
import { scratchFolder } from '../support/scratch';
import { eventually, openSite } from '../support/site';

const manual = readFileSync(new URL('../../../../docs/running.md', import.meta.url), 'utf8');
const documentedUrl = /http:\/\/127\.0\.0\.1:13013\/[^\s'`]+/.exec(manual)![0];

async function kannelAtDocumentedUrl() {
  const kannel = await startKannel(scratchFolder());
  onTestFinished(async () => void (await kannel.stop()));
  return { kannel, url: documentedUrl.replace('13013', String(kannel.port)) };
}

describe.skipIf(!hasKannel || !hasPostgres)('a real Kannel, at the address that the manual gives,', () => {
  test('carries a code and news in Hindi to a foreign mobile', async () => {
    const { kannel, url } = await kannelAtDocumentedUrl();
    const database = await createTestDatabase();
    const site = await openSite(database.url);
    onTestFinished(() => site.close().then(database.drop));
    await site.serve({
      SMTP_URL: '',
      SMS_URL: url,
      SMS_ALERT_TEXT: 'विद्या ऋण: {subject}. {text} 100% & more',
      LENDER_NAME: 'विद्या ऋण',
    });
    const student = await site.addCustomer({ mobile: '+14165550123' });
    const shown = () => kannel.shownOn('+14165550123');

    const { body } = await site.visitor.post('/auth/identify', { identifier: student.customer_id });
    await eventually(shown).toMatch(/^\d{6} is your विद्या ऋण sign-in code\. Do not share it\.$/);
    const codeMessage = shown();
    const answer = { challenge_id: body.challenge_id, code: codeMessage.slice(0, 6) };
    expect((await site.visitor.post('/auth/verify', answer)).status).toBe(200);

    const alert = alertWithNews(student.id, await site.addLoan(student), 'Request TR-1042 returned');
    await raiseAlerts(site.db, [alert], new Date());
    await eventually(shown).toBe(
      `${codeMessage}विद्या ऋण: Request TR-1042 returned. Open the app to see what to do. 100% & more`,
    );
  });

  test('takes English as plain text, and refuses a wrong password', async () => {
    const { kannel, url } = await kannelAtDocumentedUrl();
    const message = { subject: 'Hello', text: 'Vidya & Co: 1 + 1' };
    const send = (to) => smsSender({ url: to, accepted: 'Accepted' })('9876543210', message);
    expect(await send(url.replace('PASSWORD', 'wrong'))).toEqual({ outcome: 'refused', cause: 'status 403' });
    expect(await send(url)).toEqual({ outcome: 'accepted' });
    await eventually(kannel.log).toContain('9876543210 text Vidya & Co: 1 + 1>');
  });
});
