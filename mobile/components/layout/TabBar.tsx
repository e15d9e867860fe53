import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { createStyles, useTheme } from '@/hooks/useTheme';

export function tabOptions(
  title: string,
  resting: IconName,
  selected: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, ...look }) => <Icon name={focused ? selected : resting} {...look} />,
  };
}

/** Shares the width by the length of each label, so that five long ones fit a small phone uncut. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  if (useKeyboardOpen()) return null;

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]!.options;
          const focused = index === state.index;
          const color = focused ? colors.tabActive : colors.tabResting;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={focused}
              style={styles.tab}
              onPress={() => {
                const press = navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!focused && !press.defaultPrevented)
                  navigation.navigate(route.name, route.params);
              }}
            >
              <View style={[styles.icon, focused && styles.selected]}>
                {tabBarIcon?.({ focused, color, size: 22 })}
                {!!tabBarBadge && (
                  <Text variant="tab" center style={styles.badge}>
                    {tabBarBadge}
                  </Text>
                )}
              </View>
              <Text variant="tab" center style={{ color }}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.tabBar },
  tabs: {
    width: '100%',
    maxWidth: size.pageWidth,
    flexDirection: 'row',
    paddingHorizontal: space.xxs,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs + 2,
    paddingHorizontal: 2,
  },
  icon: {
    width: size.touch,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.tabSelected },
  badge: {
    position: 'absolute',
    top: -space.xxs,
    right: -2,
    minWidth: 18,
    paddingHorizontal: space.xxs,
    overflow: 'hidden',
    borderRadius: space.sm,
    color: tones.warning.text,
    backgroundColor: tones.warning.fill,
  },
}));
