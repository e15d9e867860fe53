import {
  createContext,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';

type Field = RefObject<View | null>;

const RevealField = createContext<(field: Field) => void>(() => {});

/** A field calls this on focus, to be kept in view with its label and error as the keyboard opens. */
export function useRevealField(): (field: Field) => void {
  return useContext(RevealField);
}

export function ScrollBody({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastField = useRef<Field>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function reveal(field: Field): void {
    lastField.current = field;
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const showsFoot = y + height + space.xl - viewport.current.height;
      const showsHead = y - space.sm;
      const top = Math.min(Math.max(viewport.current.top, showsFoot), showsHead);
      if (top !== viewport.current.top) scroller.current?.scrollTo({ y: Math.max(0, top) });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        const shrank = layout.height < viewport.current.height;
        viewport.current.height = layout.height;
        if (shrank && lastField.current) reveal(lastField.current);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        <RevealField value={reveal}>{children}</RevealField>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
