import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findServerProgram, freePorts, launch, reportMissing } from './programs';

const [bearerbox, smsbox] = [findServerProgram('bearerbox'), findServerProgram('smsbox')];
const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';

export const hasKannel = Boolean(bearerbox && smsbox) && existsSync(FAKESMSC);
if (!hasKannel) reportMissing('Kannel', "Install Debian's kannel and kannel-extras.");

const configFor = ([admin, boxes, smsc, sendsms]: number[]) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${smsc}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = USER
password = PASSWORD
max-messages = 6
concatenation = true
`;

/** fakesmsc prints binary as URL-encoded bytes. */
const bytesOf = (encoded: string) =>
  Buffer.from(
    encoded.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** A real Kannel, whose phone network is its own `fakesmsc`. */
export async function startKannel(folder: string) {
  const ports = await freePorts(4);
  const config = path.join(folder, 'kannel.conf');
  writeFileSync(config, configFor(ports));
  const printed = (program: ReturnType<typeof launch>, words: string) =>
    program.until(() => {
      if (!program.printed.output.includes(words)) throw new Error(`It has not said "${words}".`);
    });

  const core = launch(bearerbox!, [config]);
  await printed(core, 'Start-up done');
  const network = launch(FAKESMSC, ['-H', '127.0.0.1', '-r', String(ports[2]), '-m', '0', '1 2 text none']);
  const front = launch(smsbox!, [config]);
  await Promise.all([printed(core, 'Fakesmsc client connected'), printed(front, 'Connected to bearerbox')]);

  return {
    port: ports[3],
    /** What a phone would show of the messages to a number, their parts put together. */
    shownOn(mobile: string) {
      const lines = network.printed.output.matchAll(
        /Got message \d+: <\S+ (\S+) (text|ucs-2|udh \S+ data) (.*)>/g,
      );
      return [...lines]
        .filter(([, to]) => to === mobile)
        .map(([, , form, content = '']) =>
          form === 'text' ? content : bytesOf(content).swap16().toString('utf16le'),
        )
        .join('');
    },
    log: () => network.printed.output,
    stop: () => Promise.all([front, network, core].map((program) => program.end('SIGKILL'))),
  };
}
