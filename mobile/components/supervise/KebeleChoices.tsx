import type { ReactElement } from 'react';
import { Card, Subheading, Text } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { Tick } from './Tick';

interface KebeleChoicesProps {
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function KebeleChoices({ chosen, onChange }: KebeleChoicesProps): ReactElement {
  const { t } = useWording();
  const { kebeles } = useWorkspace();
  const toggle = (id: string): void =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <>
      <Subheading
        title={t('supervise.officers.kebeles')}
        trailing={<Text color="muted">{t('supervise.officers.chosen', { n: chosen.length })}</Text>}
      />
      <Card tight>
        {kebeles.map(({ id, name, code }) => (
          <Tick
            key={id}
            label={name}
            detail={code}
            checked={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Card>
    </>
  );
}
