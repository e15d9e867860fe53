import type { ReactElement } from 'react';
import { radius } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, danger, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable {...rest} aria-label={label} style={styles.button}>
      <Icon name={icon} size={22} color={danger ? colors.danger : colors.text} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.control,
  },
}));
