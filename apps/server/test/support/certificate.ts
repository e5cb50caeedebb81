import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import path from 'node:path';

/** A self-signed certificate for 127.0.0.1, made under `parent`, as the two settings that name it. */
export function makeCertificate(parent: string) {
  const folder = mkdtempSync(path.join(parent, 'tls-'));
  const [TLS_CERT, TLS_KEY] = [path.join(folder, 'cert.pem'), path.join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'pipe' });
  return { TLS_CERT, TLS_KEY };
}
