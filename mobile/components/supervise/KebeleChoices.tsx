import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Subheading, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/hooks/useDevice';

interface KebeleChoicesProps {
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function KebeleChoices({ chosen, onChange }: KebeleChoicesProps): ReactElement {
  const { t } = useTranslation();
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
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={chosen.includes(id)}
            onPress={() => toggle(id)}
            style={styles.kebele}
          >
            <Icon name={chosen.includes(id) ? 'checkbox' : 'square-outline'} size={26} />
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            <Text variant="small" color="muted">
              {code}
            </Text>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  kebele: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
