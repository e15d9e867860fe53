import type { ApiClient } from '@cbhi/domain';
import type { Device } from '../device';

/** A signed-in phone's line to the server. */
export interface Link {
  device: Device;
  api: ApiClient;
  token: string;
  isOnline(): Promise<boolean>;
}
