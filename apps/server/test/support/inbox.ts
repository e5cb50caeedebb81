type GatewayFault = 'cut' | 'refuse with 200' | 'send in silence';

/** What the test mail server and SMS gateway share: the messages they took, and a way to misbehave. */
export function createInbox<Message extends { to: string; text: string }>() {
  const messages: Message[] = [];
  return {
    messages,
    /** How many it has left hanging. */
    ignored: 0,
    behaviour: 'accept' as 'accept' | 'refuse' | 'hang' | GatewayFault,
    /** The newest sign-in code sent to an address or mobile. */
    codeFor(recipient: string) {
      const code = messages.findLast(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was sent to ${recipient}.`);
      return code;
    },
  };
}
