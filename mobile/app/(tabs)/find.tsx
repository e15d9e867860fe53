import type { ReactElement } from 'react';
import { HouseholdFinder } from '@/components/find/HouseholdFinder';
import { Hero, Page } from '@/components/layout';
import { useKebele } from '@/hooks/useDevice';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useWording } from '@/hooks/useWording';

export default function FindScreen(): ReactElement {
  const { t } = useWording();
  const kebele = useKebele();
  const keyboardOpen = useKeyboardOpen();
  return (
    <Page scroll={false} testID="find">
      {!keyboardOpen && <Hero slim eyebrow={kebele?.name} title={t('find.title')} />}
      <HouseholdFinder />
    </Page>
  );
}
