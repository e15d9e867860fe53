import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { device } from './device';

// The part of expo-file-system that the app uses, on a temporary folder.

export const Paths = { document: device.documents, cache: device.cache };

export class File {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = join(...parts);
  }

  get name(): string {
    return basename(this.uri);
  }

  get exists(): boolean {
    return fs.existsSync(this.uri);
  }

  bytes = async (): Promise<Uint8Array> => new Uint8Array(fs.readFileSync(this.uri));
  delete = (): void => fs.rmSync(this.uri);
  move = (target: File): void => fs.renameSync(this.uri, target.uri);
}

export class Directory extends File {
  create = (): void => void fs.mkdirSync(this.uri, { recursive: true });
  list = (): File[] => fs.readdirSync(this.uri).map((name) => new File(this.uri, name));
}
