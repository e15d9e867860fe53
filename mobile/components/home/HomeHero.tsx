import type { Kebele } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Hero } from '@/components/layout';
import { KebeleSheet } from '@/components/settings/KebeleSheet';
import { Pill, StatusChip } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

export function HomeHero({ kebele }: { kebele: Kebele }): ReactElement {
  const { t, format } = useWording();
  const { profile, openPeriod } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Hero eyebrow={kebele.woreda} title={profile.displayName}>
        <Pill
          icon="location-outline"
          trailingIcon="chevron-down"
          label={kebele.name}
          spokenLabel={`${kebele.name}. ${t('home.changeKebele')}`}
          onPress={() => setChoosing(true)}
        />
        {openPeriod ? (
          <StatusChip
            tone="success"
            icon="calendar-outline"
            label={t('home.openUntil', { date: format.date(openPeriod.windowEnd) })}
          />
        ) : (
          <StatusChip tone="warning" icon="lock-closed-outline" label={t('home.closed')} />
        )}
      </Hero>
      <KebeleSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
