import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themes } from '@/constants/theme';
import { createStyles, SurfacePalette, useTheme } from '@/hooks/useTheme';
import { useToast } from '@/stores/toast';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

const SHOWN_MS = 4000;
// So that it stands out from whatever it covers.
const OPPOSITE = { navy: 'daylight', daylight: 'navy' } as const;

/** In the top corner, clear of the keyboard, the main button and Back. Taps pass through it. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const palette = OPPOSITE[useTheme().name];
  const { top } = useSafeAreaInsets();
  const shown = useToast((state) => state.shown);
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.host, { top: top + space.sm }]}>
      {shown && (
        <View style={styles.toast}>
          <SurfacePalette value={palette}>
            <Icon name={TONE_ICONS[shown.tone]} color={themes[palette].colors.text} />
            <Text variant="label">{shown.message}</Text>
          </SurfacePalette>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ name, colors }) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '58%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.notice,
    backgroundColor: themes[OPPOSITE[name]].colors.sheet,
    boxShadow: `0 6px 24px -6px ${colors.scrim}`,
  },
}));
