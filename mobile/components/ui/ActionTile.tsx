import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, size, space, type Tone } from '@/constants/theme';
import { createStyles, SurfacePalette } from '@/hooks/useTheme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  caption?: string;
  figure?: string | number;
  tone?: Tone;
  /** The screen's main action: solid, and a row to itself. */
  main?: boolean;
  disabled?: boolean;
  testID?: string;
}

const NARROWEST_TILE = 140;

/** Inside a Row, tiles sit two abreast, and stack when the user's text is large. */
export function ActionTile({
  icon,
  title,
  caption,
  figure,
  tone,
  main,
  ...rest
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const words = (
    <View style={styles.words}>
      <Text variant={main ? 'heading' : 'strong'}>{title}</Text>
      {!!caption && (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );

  if (main) {
    return (
      <Touchable {...rest} style={[styles.tile, styles.main]}>
        <SurfacePalette value="daylight">
          <IconBadge name={icon} tone={tone ?? 'success'} />
          {words}
        </SurfacePalette>
        <View style={styles.go}>
          <SurfacePalette value="navy">
            <Icon name="arrow-forward" />
          </SurfacePalette>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable
      {...rest}
      style={[styles.tile, styles.plain, { flexBasis: NARROWEST_TILE * fontScale }]}
    >
      <View style={styles.head}>
        <IconBadge name={icon} tone={tone} />
        {figure !== undefined && <Text variant="figure">{figure}</Text>}
      </View>
      {words}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  plain: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', backgroundColor: colors.card },
  main: {
    width: '100%',
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    // On Daylight every card is white, so the outline is what marks the main one.
    borderWidth: 2,
    borderColor: colors.main,
    backgroundColor: colors.paper,
  },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { flexGrow: 1, flexShrink: 1 },
  go: {
    width: size.badge,
    height: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tileButton,
  },
}));
