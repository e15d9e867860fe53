import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

export interface OfficeCa {
  host: string;
  pem: string;
}

// Android refuses to start an app that lists a host twice, and these have a rule already.
const LOOPBACK = ['localhost', '127.0.0.1'];

function readCertificate(file: string): X509Certificate {
  try {
    return new X509Certificate(readFileSync(file));
  } catch (cause) {
    throw new Error(`CBHI_CA_FILE: no certificate could be read from ${file}`, { cause });
  }
}

/** The authority that a build names for its server, if it names one. */
export function readOfficeCa(env: Record<string, string | undefined>): OfficeCa | null {
  const { CBHI_CA_FILE: file, EXPO_PUBLIC_SERVER_URL: address = '' } = env;
  if (!file) return null;
  const server = URL.canParse(address) ? new URL(address) : null;
  if (server?.protocol !== 'https:' || LOOPBACK.includes(server.hostname))
    throw new Error(
      "CBHI_CA_FILE needs the office server's https address in EXPO_PUBLIC_SERVER_URL",
    );
  const certificate = readCertificate(file);
  if (!certificate.ca)
    throw new Error(`CBHI_CA_FILE: ${file} is not a CA's certificate. Is it the server's own?`);
  // Written anew, so that a private key in the same file never reaches a phone.
  return { host: server.hostname, pem: certificate.toString() };
}
