import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '@/hooks/useDevice';

export default function SuperviseLayout(): ReactElement {
  const { profile } = useWorkspace();
  if (profile.role !== 'supervisor') return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
