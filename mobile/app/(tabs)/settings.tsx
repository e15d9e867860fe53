import { useState, type ReactElement } from 'react';
import { Hero, Page, TopRow } from '@/components/layout';
import { AppVersion } from '@/components/settings/AppVersion';
import { KebeleSheet } from '@/components/settings/KebeleSheet';
import { ShareLogRow } from '@/components/settings/ShareLogRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Card, ChoiceChips, LanguagePicker, ListRow } from '@/components/ui';
import { useKebele, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { useCalendar, useSettings } from '@/stores/settings';

export default function SettingsTab(): ReactElement {
  const { t } = useWording();
  const { profile } = useWorkspace();
  const kebele = useKebele();
  const calendar = useCalendar();
  const palette = useSettings((settings) => settings.palette);
  const [choosingKebele, setChoosingKebele] = useState(false);
  return (
    <Page top={<TopRow />}>
      <Hero
        slim
        title={t('tabs.settings')}
        subtitle={`${profile.displayName} · ${t(`settings.role.${profile.role}`)}`}
      />
      <Card>
        <LanguagePicker />
        <ChoiceChips
          grid
          label={t('settings.calendar')}
          options={[
            { value: 'ethiopian', label: t('date.calendar.ethiopian') },
            { value: 'gregorian', label: t('date.calendar.gregorian') },
          ]}
          value={calendar}
          onChange={(chosen) => useSettings.setState({ calendar: chosen })}
        />
        <ChoiceChips
          grid
          label={t('settings.look')}
          hint={t('settings.lookHint')}
          options={[
            { value: 'navy', label: t('settings.navy'), icon: 'moon-outline' },
            { value: 'daylight', label: t('settings.daylight'), icon: 'sunny-outline' },
          ]}
          value={palette}
          onChange={(chosen) => useSettings.setState({ palette: chosen })}
        />
      </Card>
      {kebele && (
        <ListRow
          card
          icon="location-outline"
          title={kebele.name}
          subtitle={t('home.changeKebele')}
          onPress={() => setChoosingKebele(true)}
        />
      )}
      <ShareLogRow />
      <SignOutButton />
      <AppVersion />
      <KebeleSheet visible={choosingKebele} onClose={() => setChoosingKebele(false)} />
    </Page>
  );
}
