import type { DeviceDatabase } from './database/connection';

/** One user's part of one phone. Services take it as their first argument, so tests can run many phones. */
export interface Device {
  db: DeviceDatabase;
  userId: string;
  /** The phone's own clock, which may be anything. */
  phoneTime: () => number;
  newId(): string;
  files: {
    read(uri: string): Promise<Uint8Array | null>;
    remove(uri: string): Promise<void>;
  };
}
