import type { ReactElement } from 'react';
import { OptionSheet } from '@/components/ui';
import { useKebele, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { useSettings } from '@/stores/settings';

export function KebeleSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useWording();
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
