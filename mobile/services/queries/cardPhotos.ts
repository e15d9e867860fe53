import { activeMembers, type Household } from '@cbhi/domain';
import type { CardsApi } from '../api/cards';
import { readPhotos } from '../database/photos';
import type { Device } from '../device';

function dataAddress(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** By member id. A photo that another phone took comes from the server, and is left out when offline. */
export async function gatherPhotos(
  device: Device,
  api: CardsApi,
  household: Household,
): Promise<Map<string, string>> {
  const own = await device.db.read((sql) => readPhotos(sql, household.id));
  const found = await Promise.all(
    activeMembers(household).map(async ({ id }): Promise<[string, string][]> => {
      const uri = own.find(({ memberId }) => memberId === id)?.uri;
      const jpeg =
        (uri && (await device.files.read(uri))) || (await api.fetchPhoto(id).catch(() => null));
      return jpeg ? [[id, dataAddress(jpeg)]] : [];
    }),
  );
  return new Map(found.flat());
}
