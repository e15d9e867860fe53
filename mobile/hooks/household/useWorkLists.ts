import { useState } from 'react';
import { useDeviceQuery, useKebele, useWorkspace } from '@/hooks/useDevice';
import { countByVillage, type WorkCounts, type WorkList } from '@/services/queries/workLists';
import type { HouseholdFilter } from './useHouseholdSearch';

export interface WorkLists {
  /** Nobody can renew while no period is open, so that list is then left out. */
  lists: WorkList[];
  filter: HouseholdFilter;
  choose: (filter: HouseholdFilter) => void;
  villages: (WorkCounts & { village: string })[];
  /** In the chosen village, or else the kebele. Undefined until counted. */
  counts: WorkCounts | undefined;
}

export function useWorkLists(): WorkLists {
  const { openPeriod, today } = useWorkspace();
  const kebeleId = useKebele()?.id ?? '';
  const [chosen, choose] = useState<HouseholdFilter>({ list: 'all' });
  const counted = useDeviceQuery(countByVillage, [kebeleId, openPeriod?.id, today]).data;
  const villages = counted ?? [];
  const lists: WorkList[] = openPeriod ? ['all', 'notRenewed', 'owing'] : ['all', 'owing'];

  // A choice lapses when its list or village is gone, as after a change of kebele.
  const village = villages.find((one) => one.village === chosen.village);
  const list = lists.includes(chosen.list) ? chosen.list : 'all';
  const sum = (name: WorkList): number => villages.reduce((total, one) => total + one[name], 0);
  const inKebele = { all: sum('all'), notRenewed: sum('notRenewed'), owing: sum('owing') };
  return {
    lists,
    filter: { list, village: village?.village },
    choose,
    villages,
    counts: counted && (village ?? inKebele),
  };
}
