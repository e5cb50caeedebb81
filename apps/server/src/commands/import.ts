import { MultiBar, Presets } from 'cli-progress';
import { importBook, type ImportOptions, type ImportResult } from '../modules/import/import-book';
import { describeProblem, FILE_KINDS, OUTCOMES } from '../modules/import/report';
import { systemClock } from '../platform/clock';
import { openPostgres } from '../platform/database/postgres';
import { Refusal } from '../platform/refusal';
import { readDatabaseUrl } from '../platform/settings';

const STEP_NAMES = { reading: 'Reading files', customers: 'Customers', loans: 'Loans' };

/** Messages go to stderr: above a progress bar on a terminal, and alone anywhere else. */
function openDisplay() {
  const format = '{bar} {percentage}% {step}';
  const bars = process.stderr.isTTY
    ? new MultiBar(
        { format, clearOnComplete: true, linewrap: true, forceRedraw: true },
        Presets.shades_classic,
      )
    : null;
  const bar = bars?.create(1, 0, { step: STEP_NAMES.reading });
  return {
    say: (text: string) => (bars ? bars.log(`${text}\n`) : console.error(text)),
    progress: (step: keyof typeof STEP_NAMES, share: number) =>
      bar?.update(share, { step: STEP_NAMES[step] }),
    close() {
      bars?.update();
      bars?.stop();
    },
  };
}

function printCounts({ counts, refused, differences }: ImportResult, dryRun: boolean): void {
  for (const [kind, rows] of Object.entries(counts)) {
    console.log(`${kind}: ${OUTCOMES.map((outcome) => `${rows[outcome]} ${outcome}`).join(', ')}`);
  }
  if (differences > 0) console.log(`balances: ${differences} differed from ours`);
  if (dryRun) console.log('This was a dry run: nothing was written.');
  else if (refused > 0)
    console.log('Mend the refused rows and run the import again. What has loaded will be left as it is.');
}

export async function runImport(options: ImportOptions): Promise<void> {
  if (!FILE_KINDS.some((kind) => options[kind] !== undefined)) {
    throw new Refusal(
      'invalid',
      `Give at least one file: ${FILE_KINDS.map((kind) => `--${kind}`).join(', ')}`,
    );
  }
  const database = await openPostgres(readDatabaseUrl(process.env), { migrate: !options.dryRun });
  const display = openDisplay();
  const result = await importBook(database, systemClock, {
    ...options,
    onProblem: (problem) => display.say(describeProblem(problem)),
    onNote: (note) => display.say(`Note: ${describeProblem(note)}`),
    onWait: () => display.say('Another import is running on this database. Waiting for it to finish.'),
    onProgress: display.progress,
  }).finally(() => {
    display.close();
    return database.close();
  });
  printCounts(result, options.dryRun ?? false);
  if (result.refused > 0 || result.differences > 0) process.exitCode = 1;
}
