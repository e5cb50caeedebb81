import { apiClient } from '../../../../e2e/support/api';
import { closeDemo, openDemo } from '../../../../e2e/support/hosted-demos';
import { DEMO_CODE } from '../../../../e2e/support/sessions';
import { untilLogoutEnds } from './network';

/** A demo of their own for the tests of one file. */
export function withDemo() {
  const sessions = new Map();

  const demo = {
    url: '',
    /** The server's reply to this customer's sign-in. The app and `api` share it for as long as it lives. */
    async session(identifier: string) {
      await untilLogoutEnds();
      const alive = await apiClient(demo.url, sessions.get(identifier)?.token)
        .get('/me')
        .catch(() => false);
      if (!alive) {
        const visitor = apiClient(demo.url);
        const { challenge_id } = await visitor.post('/auth/identify', { identifier });
        sessions.set(identifier, await visitor.post('/auth/verify', { challenge_id, code: DEMO_CODE }));
      }
      return sessions.get(identifier);
    },
    /** An API client signed in as this customer. */
    api: async (identifier: string) => apiClient(demo.url, (await demo.session(identifier)).token),
  };

  beforeAll(async () => {
    demo.url = await openDemo();
  });
  afterAll(() => closeDemo(demo.url));

  return demo;
}

export type Demo = ReturnType<typeof withDemo>;
