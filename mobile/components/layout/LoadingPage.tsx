import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '@/components/ui/States';
import { useWording } from '@/hooks/useWording';
import { Page } from './Page';
import { TopRow } from './TopRow';

const BLANK_MS = 250;

/** Blank at first: most reads of the phone end sooner, and drawing a spinner's page would hold them up. */
export function LoadingPage(): ReactElement {
  const { t } = useWording();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), BLANK_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow)
    return (
      <View role="progressbar" aria-label={t('common.loading')} style={StyleSheet.absoluteFill} />
    );
  return (
    <Page top={<TopRow back />}>
      <LoadingState />
    </Page>
  );
}
