import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { S3Settings } from '../settings';
import { guarded, type FileStore } from './file-store';

const CONNECT_MS = 2_000;
/** Two silent attempts still end inside the app's 10 s wait for a call. */
const SILENCE_MS = 4_000;
const STALLED_DOWNLOAD_MS = 120_000;

/** Whatever is left unset here, the SDK looks for in ~/.aws and on the cloud's instance-metadata address. */
export function s3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    maxAttempts: 2,
    requestHandler: { connectionTimeout: CONNECT_MS, socketTimeout: SILENCE_MS },
    // Many compatible stores refuse the checksum headers that Amazon's own takes.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

export function s3FileStore(bucket: string, settings: S3Settings): FileStore {
  const client = s3Client(settings);
  return guarded({
    async put(key, { content, size, mime }) {
      const object = { Bucket: bucket, Key: key, ContentLength: size, ContentType: mime };
      const send = () => client.send(new PutObjectCommand({ ...object, Body: Readable.from(content) }));
      // The SDK never sends a stream twice, so the second attempt is ours.
      await send().catch(send);
    },
    async read(key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
      // From here the reader sets the pace, and a phone on bad Wi-Fi would trip the short timeout.
      return (Body as IncomingMessage).setTimeout(STALLED_DOWNLOAD_MS);
    },
    async remove(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  });
}
