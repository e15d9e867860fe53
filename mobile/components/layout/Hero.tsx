import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space, themes } from '@/constants/theme';
import { createStyles, SurfacePalette, useTheme } from '@/hooks/useTheme';
import { Disc } from './Disc';
import { Row } from './Stacks';

interface HeroProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Pills and chips, in a row that wraps. */
  children?: ReactNode;
  slim?: boolean;
  /** Steps count from 1. */
  progress?: { step: number; steps: number };
  testID?: string;
}

/** Opens a screen. It is dark in both palettes, and so is whatever is put inside it. */
export function Hero({
  title,
  eyebrow,
  subtitle,
  children,
  slim,
  progress,
  testID,
}: HeroProps): ReactElement {
  const styles = useStyles();
  const { heroDisc } = useTheme().colors;
  return (
    <View testID={testID} style={[styles.hero, slim && styles.slim]}>
      <Disc color={heroDisc} diameter={170} top={-60} right={-44} />
      {!slim && <Disc color={heroDisc} diameter={140} bottom={-76} left={-30} />}
      <SurfacePalette value="navy">
        {!!eyebrow && (
          <Text variant="eyebrow" color="muted">
            {eyebrow}
          </Text>
        )}
        <Text variant={slim ? 'heading' : 'title'} level={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant={slim ? 'small' : 'body'} color="muted">
            {subtitle}
          </Text>
        )}
        {Children.toArray(children).length > 0 && (
          <Row gap="xs" style={styles.below}>
            {children}
          </Row>
        )}
      </SurfacePalette>
      {progress && (
        <View
          accessible
          role="progressbar"
          aria-label={eyebrow ?? title}
          aria-valuemin={0}
          aria-valuemax={progress.steps}
          aria-valuenow={progress.step}
          style={[styles.below, styles.track]}
        >
          {Array.from({ length: progress.steps }, (_, index) => (
            <View key={index} style={[styles.step, index < progress.step && styles.reached]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    gap: space.xxs,
    padding: space.md + 2,
    overflow: 'hidden',
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: themes.navy.colors.hairline,
    backgroundColor: colors.hero,
  },
  slim: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.card,
  },
  below: { marginTop: space.xs },
  track: { flexDirection: 'row', gap: space.xxs, marginBottom: 2 },
  step: {
    flex: 1,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: themes.navy.colors.controlBorder,
  },
  reached: { backgroundColor: colors.accent },
}));
