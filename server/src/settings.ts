import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import type { DatabaseTarget } from './db';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  database: DatabaseTarget;
  backupDir: string;
  /** How many daily backups are kept. 0 makes none. */
  backupsKept: number;
  tls?: { cert: Buffer; key: Buffer };
  trustedProxy?: string[];
  publicUrl?: string;
  rateLimit?: number;
}

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list the proxy's IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
});

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  CBHI_DATA_DIR: z.string().default('data'),
  CBHI_BACKUP_DIR: z.string().optional(),
  CBHI_BACKUPS_KEPT: wholeNumber(0, 1000).default(7),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  CBHI_TLS_CERT: z.string().optional(),
  CBHI_TLS_KEY: z.string().optional(),
  CBHI_TRUSTED_PROXY: z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(addressOrRange))
    .optional(),
  CBHI_PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: 'must be an address such as https://cbhi.example',
    })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  CBHI_RATE_LIMIT: wholeNumber(1, 100_000_000).optional(),
});

function readFileIn(variable: string, file: string): Buffer {
  try {
    return readFileSync(file);
  } catch (cause) {
    throw new Error(`Cannot read ${variable}: ${(cause as Error).message}.`, { cause });
  }
}

function readTls(certFile?: string, keyFile?: string): Settings['tls'] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile)
    throw new Error('Set both CBHI_TLS_CERT and CBHI_TLS_KEY, or neither.');
  return { cert: readFileIn('CBHI_TLS_CERT', certFile), key: readFileIn('CBHI_TLS_KEY', keyFile) };
}

/** An empty variable counts as unset. Errors are worded for the operator. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  const dataDir = resolve(env.CBHI_DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    database: env.DATABASE_URL ? { url: env.DATABASE_URL } : { file: join(dataDir, 'cbhi.sqlite') },
    backupDir: resolve(env.CBHI_BACKUP_DIR ?? join(dataDir, 'backups')),
    backupsKept: env.CBHI_BACKUPS_KEPT,
    tls: readTls(env.CBHI_TLS_CERT, env.CBHI_TLS_KEY),
    trustedProxy: env.CBHI_TRUSTED_PROXY,
    publicUrl: env.CBHI_PUBLIC_URL,
    rateLimit: env.CBHI_RATE_LIMIT,
  };
}
