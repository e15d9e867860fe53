import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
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

  get size(): number {
    return fs.statSync(this.uri).size;
  }

  create = (): void => {
    fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '');
  };

  bytes = async (): Promise<Uint8Array> => new Uint8Array(fs.readFileSync(this.uri));
  textSync = (): string => fs.readFileSync(this.uri, 'utf8');
  write = (content: string | Uint8Array): void => fs.writeFileSync(this.uri, content);
  delete = (): void => fs.rmSync(this.uri);
  move = (target: File): void => fs.renameSync(this.uri, target.uri);
}

export class Directory extends File {
  override create = (): void => void fs.mkdirSync(this.uri, { recursive: true });
  list = (): File[] => fs.readdirSync(this.uri).map((name) => new File(this.uri, name));
}
