// Starts the demo and, beside it, Expo's development server with the app pointed at that demo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fromSource, startServer } from '../apps/server/test/support/process';
import { onPath, succeeds } from './programs';

const demo = await startServer('demo', { PORT: process.env.PORT }, fromSource);
console.log(demo.output());

// The demo listens on loopback only. The iOS simulator shares that; Android gets there through adb.
const { port } = new URL(demo.url);
const forward = `adb reverse tcp:${port} tcp:${port}`;
if (!onPath('adb') || !succeeds(forward))
  console.log(`For Android, connect the device and run: ${forward}\n`);

const expo = spawn('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
  cwd: 'apps/mobile',
  env: { ...process.env, EDLOAN_API_URL: demo.url, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
[process.exitCode] = await once(expo, 'exit');
await demo.stop();
