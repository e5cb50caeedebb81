import { expect, test, vi } from 'vitest';
import { startJobs } from '../../src/platform/jobs';

test('a job that fails or hangs holds up no other', async () => {
  const log = { warn: vi.fn(), error: vi.fn() };
  let release;
  const [steady, backlog, later] = [vi.fn(), vi.fn(() => backlog.mock.calls.length < 3), vi.fn()];
  const stop = startJobs(
    [
      { name: 'Failing', everyMs: 1, run: () => Promise.reject(new Error('It quotes 9876543210')) },
      { name: 'Hanging', everyMs: 1, run: () => new Promise((resolve) => (release = resolve)) },
      { name: 'Steady', everyMs: 1, run: steady },
      { name: 'With a backlog', everyMs: 60_000, run: backlog },
      { name: 'Later', everyMs: 1, firstAfterMs: 60_000, run: later },
    ],
    {},
    log,
  );
  await expect.poll(() => steady.mock.calls.length, { timeout: 30_000 }).toBeGreaterThan(10);
  release();
  await stop();

  expect(backlog).toHaveBeenCalledTimes(3);
  expect(later).not.toHaveBeenCalled();
  expect(log.error).toHaveBeenCalledWith(expect.stringMatching(/^Failing failed/));
  expect(log.error).not.toHaveBeenCalledWith(expect.stringContaining('9876543210'));
});
