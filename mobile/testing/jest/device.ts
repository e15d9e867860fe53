import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface NetworkState {
  type: string;
  isConnected: boolean;
}

const documents = mkdtempSync(join(tmpdir(), 'cbhi-device-'));

/** What the stand-ins for native modules hold. Tests may read and change it. */
export const device = {
  documents,
  cache: join(documents, 'cache'),
  keychain: new Map<string, string>(),
  network: { type: 'CELLULAR', isConnected: true } as NetworkState,
  networkListeners: new Set<(state: NetworkState) => void>(),
};

export function setOnline(isConnected: boolean): void {
  device.network = { type: isConnected ? 'CELLULAR' : 'NONE', isConnected };
  for (const listener of device.networkListeners) listener(device.network);
}

/** Back to a fresh install that is online. */
export function wipeDevice(): void {
  rmSync(device.documents, { recursive: true, force: true });
  mkdirSync(device.documents);
  device.keychain.clear();
  device.network = { type: 'CELLULAR', isConnected: true };
}
