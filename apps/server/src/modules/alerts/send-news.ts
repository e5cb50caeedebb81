import { setTimeout as sleep } from 'node:timers/promises';
import type { Job, JobLog } from '../../platform/jobs';
import { CHANNELS, SERVICE_NAMES, type Channel } from '../../platform/messages/channels';
import type { Services } from '../../platform/services';
import type { PartyTest } from './inbox';
import { claimMessages, MAX_TRIES, postponeMessage, removeMessage, tidyOutbox } from './outbox';

const POLL_MS = 1000;
const TIDY_MS = 30_000;
/** Few enough that a mail server's limit on connections leaves room for sign-in codes. */
const AT_ONCE = 5;
/** The least that a batch takes. A gateway queues what it cannot send yet, and codes would wait in that queue. */
const BATCH_MS: Record<Channel, number> = { email: 0, mobile: 500 };

/** Sends one batch by a channel, urgent news first, and says whether to go straight on. */
export async function sendNews(
  { db, clock, newsSenders }: Services,
  { channel, isParty }: { channel: Channel; isParty: PartyTest },
  log: JobLog,
): Promise<boolean> {
  const send = newsSenders[channel];
  if (!send) return false;
  const claim = (urgent: boolean, limit: number) =>
    claimMessages(db, { channel, urgent, limit, isParty }, clock.now());
  const urgent = await claim(true, AT_ONCE);
  const batch = [...urgent, ...(await claim(false, AT_ONCE - urgent.length))];
  if (batch.length === 0) return false;

  const pace = sleep(BATCH_MS[channel]);
  const faults: string[] = [];
  await Promise.all(
    batch.map(async (message) => {
      const delivery = message.wanted && message.address ? await send(message.address, message) : null;
      if (!delivery || delivery.outcome === 'accepted') return removeMessage(db, message);
      // One with no answer is sent again too: hearing twice is better than not at all.
      faults.push(delivery.cause);
      if (message.tries < MAX_TRIES) return postponeMessage(db, message, clock.now());
      log.error(
        `The ${SERVICE_NAMES[channel]} has not taken a message in a week of tries, so it is dropped.`,
      );
      return removeMessage(db, message);
    }),
  );
  if (faults.length > 0) log.warn(`The ${SERVICE_NAMES[channel]} did not take news (${faults[0]}).`);
  await pace;
  // A channel that took nothing is probably down, and gets a rest.
  return faults.length < batch.length;
}

/** Each channel has its own job, so that one that hangs does not hold up the other. */
export function outboxJobs(isParty: PartyTest): Job[] {
  return [
    ...CHANNELS.map((channel): Job => ({
      name: `Sending news to the ${SERVICE_NAMES[channel]}`,
      everyMs: POLL_MS,
      run: (services, log) => sendNews(services, { channel, isParty }, log),
    })),
    {
      name: 'Tidying the outbox',
      everyMs: TIDY_MS,
      run: ({ db, clock, newsSenders }) =>
        tidyOutbox(
          db,
          CHANNELS.filter((channel) => !newsSenders[channel]),
          clock.now(),
        ),
    },
  ];
}
