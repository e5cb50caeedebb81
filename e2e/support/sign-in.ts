import { expect, type Page } from '@playwright/test';
import { DEMO_CODE, sessionsOn } from './sessions';

/**
 * Signs in through the screens. If this customer has already signed in on this server,
 * the app is given the answers from that time, and so joins that session.
 * Against a real server, `readCode` fetches the code that was sent.
 */
export async function signIn(page: Page, identifier: string, readCode: () => string = () => DEMO_CODE) {
  await page.goto('/app/sign-in');
  const sessions = sessionsOn(new URL(page.url()).origin);
  const earlier = sessions.get(identifier);

  async function exchange(step: 'identify' | 'verify', act: () => Promise<void>) {
    const route = `**/auth/${step}`;
    if (earlier) await page.route(route, (call) => call.fulfill({ json: earlier[step] }), { times: 1 });
    const [reply] = await Promise.all([page.waitForResponse(route), act()]);
    expect(reply.ok(), `${step} for ${identifier}: ${await reply.text()}`).toBe(true);
    return reply.json();
  }

  const field = (name: string) => page.getByRole('textbox', { name });
  await field('Customer ID, mobile or e-mail').fill(identifier);
  const identify = await exchange('identify', () => page.getByRole('button', { name: 'Send code' }).click());
  const verify = await exchange('verify', () => field('6-digit code').fill(readCode()));
  sessions.set(identifier, { identify, verify });
  await expect(field('6-digit code')).toBeHidden();
}
