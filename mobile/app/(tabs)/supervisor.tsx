import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Column, Hero, Page, TopRow } from '@/components/layout';
import { LoadFailure } from '@/components/supervise/Loaded';
import { ServerNotices } from '@/components/supervise/ServerNotices';
import { ListRow, StatusChip } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

const SECTIONS = [
  { name: 'periods', icon: 'calendar-outline' },
  { name: 'officers', icon: 'people-outline' },
  { name: 'duplicates', icon: 'copy-outline' },
  { name: 'checks', icon: 'eye-outline' },
  { name: 'cash', icon: 'cash-outline' },
  { name: 'held', icon: 'pause-circle-outline' },
  { name: 'report', icon: 'stats-chart-outline' },
] as const;

function countOf(length: number | undefined, more: boolean | undefined): string | undefined {
  return length ? `${length}${more ? '+' : ''}` : undefined;
}

export default function SupervisorTab(): ReactElement {
  const { t } = useWording();
  const { profile, kebeles } = useWorkspace();
  const flags = useSupervisorQuery('listFlags');
  const held = useSupervisorQuery('listHeldItems');
  const checks = useSupervisorQuery('listChecks');
  const server = useSupervisorQuery('readServerStatus');
  const { refetch: refetchServer } = server;
  const { refetch: refetchFlags } = flags;
  const { refetch: refetchHeld } = held;
  const { refetch: refetchChecks } = checks;
  const focused = useIsFocused();
  // A tab stays mounted, so its counts are read again each time that it comes into view.
  useEffect(() => {
    if (!focused) return;
    void refetchFlags({ cancelRefetch: false });
    void refetchHeld({ cancelRefetch: false });
    void refetchChecks({ cancelRefetch: false });
    void refetchServer({ cancelRefetch: false });
  }, [focused, refetchServer, refetchFlags, refetchHeld, refetchChecks]);
  const waiting: Partial<Record<string, string>> = {
    duplicates: countOf(flags.data?.flags.length, flags.data?.more),
    checks: countOf(checks.data?.checks.length, checks.data?.more),
    held: countOf(held.data?.items.length, held.data?.more),
  };

  return (
    <Page top={<TopRow />}>
      <Hero
        eyebrow={kebeles[0]?.woreda}
        title={t('tabs.supervisor')}
        subtitle={profile.displayName}
      />
      <LoadFailure query={flags.isError ? flags : held} />
      <ServerNotices status={server.data} />
      <Column>
        {SECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            card
            icon={icon}
            title={t(`supervise.${name}.title`)}
            subtitle={t(`supervise.${name}.caption`)}
            onPress={() => router.push(`/supervise/${name}`)}
          >
            {waiting[name] && (
              <StatusChip tone="warning" label={t('supervise.waiting', { n: waiting[name] })} />
            )}
          </ListRow>
        ))}
      </Column>
    </Page>
  );
}
