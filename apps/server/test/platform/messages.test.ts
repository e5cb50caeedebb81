import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createCodeSender } from '../../src/platform/messages/codes';
import { smsSender } from '../../src/platform/messages/sms';
import { startMailServer } from '../support/mail-server';
import { startSmsGateway } from '../support/sms-gateway';

const asha = { mobile: '9876543210', email: 'asha@student.example' };

describe('sending a sign-in code', () => {
  let mail, gateway, sender, warnings;

  beforeEach(async () => {
    [mail, gateway] = await Promise.all([startMailServer(), startSmsGateway()]);
    // A channel left hanging by one test reports later, so each test has a list of its own.
    const logged = (warnings = []);
    sender = createCodeSender(
      {
        lenderName: 'Vidya & Co',
        smtp: { url: mail.url, from: 'loans@lender.example' },
        sms: { url: gateway.url, text: '{code} is your Vidya & Co code #1 ₹' },
      },
      { warn: (message) => logged.push(message) },
    );
  });
  afterEach(() => Promise.all([mail.stop(), gateway.stop()]));

  it('reaches both the mobile and the e-mail', async () => {
    await sender.send(asha, '042917');
    await expect.poll(() => mail.codeFor(asha.email), { timeout: 30_000 }).toBe('042917');
    expect(mail.messages[0].raw).toContain('Subject: Your Vidya & Co sign-in code');
    expect(gateway.messages).toEqual([{ to: '9876543210', text: '042917 is your Vidya & Co code #1 ₹' }]);
  });

  it('keeps the plus of a foreign number, and needs no e-mail', async () => {
    expect((await sender.send({ mobile: '+447700900123', email: null }, '042917')).channels).toEqual([
      'mobile',
    ]);
    expect(gateway.codeFor('+447700900123')).toBe('042917');
    expect(mail.messages).toEqual([]);
  });

  it.each([
    ['refuse', 'accept', ['email'], true],
    ['accept', 'refuse', ['mobile'], true],
    ['hang', 'accept', ['email'], true],
    ['accept', 'hang', ['mobile'], true],
    ['hang', 'refuse', ['mobile'], false],
    ['cut', 'refuse', ['mobile'], false],
  ])(
    'with a gateway set to %s and a mail server set to %s answers %j',
    async (sms, smtp, channels, confirmed) => {
      gateway.behaviour = sms;
      mail.behaviour = smtp;
      expect(await sender.send(asha, '042917')).toEqual({ channels, confirmed });
    },
  );

  it('does not take an error under status 200 for acceptance, given SMS_ACCEPTED', async () => {
    const send = smsSender({ url: gateway.url, accepted: 'Accepted for delivery' });
    const message = { subject: 'Hello', text: 'Hello' };
    expect(await send(asha.mobile, message)).toEqual({ outcome: 'accepted' });
    gateway.behaviour = 'refuse with 200';
    expect(await send(asha.mobile, message)).toMatchObject({ outcome: 'refused' });
  });

  it('logs a refusal without the code or the contact that it quotes', async () => {
    gateway.behaviour = mail.behaviour = 'refuse';
    expect(await sender.send(asha, '042917')).toMatchObject({ channels: [] });
    expect(warnings.sort()).toEqual([
      'The SMS gateway did not take a sign-in code (status 503).',
      'The mail server did not take a sign-in code (status 550).',
    ]);
  });

  it('answers that nothing was sent when both are down', async () => {
    await Promise.all([mail.stop(), gateway.stop()]);
    expect(await sender.send(asha, '042917')).toMatchObject({ channels: [] });
    expect(warnings).toHaveLength(2);
  });

  it('sends nothing to a mail server without TLS when TLS is required', async () => {
    const smtp = { url: `${mail.url}?requireTLS=true`, from: 'loans@lender.example' };
    const strict = createCodeSender({ lenderName: 'Vidya', smtp }, { warn: () => undefined });
    expect(await strict.send(asha, '042917')).toMatchObject({ channels: [] });
    expect(mail.messages).toEqual([]);
  });
});
