import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui';
import { useKebele, useWorkspace } from '@/hooks/useDevice';
import { useSettings } from '@/stores/settings';

export function KebeleSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { kebeles } = useWorkspace();
  const current = useKebele();
  return (
    <OptionSheet
      {...props}
      title={t('home.kebele')}
      options={kebeles.map(({ id, name, woreda }) => ({ value: id, label: name, detail: woreda }))}
      value={current?.id}
      onChange={(kebeleId) => useSettings.setState({ kebeleId })}
    />
  );
}
