import { useState, type ReactElement } from 'react';
import { ListRow, OptionSheet, type IconName, type Option } from '@/components/ui';

interface ChoiceRowProps {
  title: string;
  icon: IconName;
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

/** Shows the chosen one of a long list, and opens the list. */
export function ChoiceRow({ icon, ...choice }: ChoiceRowProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        card
        icon={icon}
        title={choice.title}
        subtitle={choice.options.find(({ value }) => value === choice.value)?.label}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet {...choice} visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
