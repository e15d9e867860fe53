import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { withScreenBoundary } from '@/components/layout/ScreenBoundary';
import { TabBar, tabOptions } from '@/components/layout/TabBar';
import { useWorkspace } from '@/hooks/useDevice';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { useWording } from '@/hooks/useWording';

export default function TabsLayout(): ReactElement {
  const { t } = useWording();
  const { profile } = useWorkspace();
  const unsynced = useQueueCounts()?.unsynced;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={withScreenBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" options={tabOptions(t('tabs.home'), 'home-outline', 'home')} />
      <Tabs.Screen name="find" options={tabOptions(t('tabs.find'), 'search-outline', 'search')} />
      <Tabs.Screen
        name="sync"
        options={{
          ...tabOptions(t('tabs.sync'), 'cloud-upload-outline', 'cloud-upload'),
          tabBarBadge: unsynced,
        }}
      />
      <Tabs.Screen
        name="settings"
        options={tabOptions(t('tabs.settings'), 'settings-outline', 'settings')}
      />
      <Tabs.Protected guard={profile.role === 'supervisor'}>
        <Tabs.Screen
          name="supervisor"
          options={tabOptions(t('tabs.supervisor'), 'shield-checkmark-outline', 'shield-checkmark')}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
