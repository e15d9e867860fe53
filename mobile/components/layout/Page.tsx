import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { blockLastTap } from '@/stores/lastTap';
import { AboveKeyboard } from './AboveKeyboard';
import { Disc } from './Disc';
import { ScrollBody } from './ScrollBody';

interface PageProps {
  /** A TopRow. It scrolls away with the body, which leaves more room above a keyboard. */
  top?: ReactNode;
  children?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the body holds a list that scrolls by itself. */
  scroll?: boolean;
  testID?: string;
}

/** A component of its own, so that a change of focus redraws no page. */
function BlockTapOnArrival(): null {
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (focused) blockLastTap();
  }, [focused]);
  return null;
}

export function Page({ top, children, footer, scroll = true, testID }: PageProps): ReactElement {
  const styles = useStyles();
  const [teal, blue, green] = useTheme().colors.pageDiscs;
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottom,
  };
  const foot = !!footer && (
    <View style={styles.footer}>
      <View style={[styles.column, styles.footerContent]}>{footer}</View>
    </View>
  );

  return (
    <AboveKeyboard inset={bottom} style={styles.page}>
      <BlockTapOnArrival />
      <View style={styles.backdrop}>
        <Disc color={teal} diameter={220} top={-70} right={-50} />
        <Disc color={blue} diameter={220} top={280} left={-110} />
        <Disc color={green} diameter={260} bottom={-40} right={-90} />
      </View>
      <View role="main" testID={testID} style={[styles.fill, safe]}>
        {scroll ? (
          <ScrollBody style={[styles.column, styles.body, styles.end]} footer={foot}>
            {top}
            {children}
          </ScrollBody>
        ) : (
          <>
            <View style={[styles.fill, styles.column, styles.body]}>
              {top}
              {children}
            </View>
            {foot}
          </>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  backdrop: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.pageWidth,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  body: { gap: space.md, paddingTop: space.sm },
  end: { paddingBottom: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: { gap: space.sm, paddingVertical: space.sm },
}));
