import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import which from 'which';
import { s3Client } from '../../src/platform/files/s3';
import { freePorts, launch, reportMissing } from './programs';

const CURE = 'Put its `weed` program on the PATH (conda-forge has it as seaweedfs), or name it in WEED_PATH.';
const weed = which.sync(process.env.WEED_PATH || 'weed', { nothrow: true });

/** Tests that call `startSeaweed` are skipped without this. */
export const hasSeaweed = Boolean(weed);
if (!hasSeaweed) reportMissing('SeaweedFS', CURE);

/** A real S3-compatible store on loopback, with one bucket. `env` holds the settings that point a server at it. */
export async function startSeaweed() {
  if (!weed) throw new Error(`SeaweedFS was not found. ${CURE}`);
  const folder = await mkdtemp(path.join(tmpdir(), 'edloan-seaweed-'));
  const [accessKey, secretKey, Bucket] = ['test-key', 'test-secret', 'edloan'];
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portFlags.length);
  const server = launch(
    weed,
    [
      ...['server', '-s3', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-s3.port.iceberg=0', '-master.volumeSizeLimitMB=64', '-volume.max=32'],
      ...[`-dir=${folder}`, `-s3.config=${folder}/s3.json`],
      ...[`-filer.localSocket=${folder}/filer.sock`, `-s3.localSocket=${folder}/s3.sock`],
      ...portFlags.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd: folder },
  );

  const s3 = {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  };
  const client = s3Client(s3);
  await server.until(() => client.send(new CreateBucketCommand({ Bucket })));
  // The S3 port answers well before the store can take a large file.
  await server.until(() =>
    client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: Buffer.alloc(10 << 20) })),
  );
  client.destroy();

  return {
    env: {
      FILES_URL: `s3://${Bucket}`,
      S3_ENDPOINT: s3.endpoint,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    /** Runs `whileAway` against a store that takes connections and answers nothing. */
    async freeze(whileAway: () => Promise<unknown>) {
      process.kill(server.pid!, 'SIGSTOP');
      await whileAway().finally(() => process.kill(server.pid!, 'SIGCONT'));
    },
    async stop() {
      await server.end('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
