import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { FieldsContext, type Field, type Fields } from '@/hooks/useField';

interface ScrollBodyProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Follows the part that scrolls. */
  footer: ReactNode;
}

/** Scrolls a page, keeping the field in use, with its label and error, clear of the keyboard. */
export function ScrollBody({ style, children, footer }: ScrollBodyProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const current = useRef<Field>(null);
  const faulty = useRef(new Set<Field>());
  const [problemRequests, setProblemRequests] = useState(0);

  const [fields] = useState((): Fields => {
    function reveal(field: Field): void {
      current.current = field;
      measure(field, content, (y, height) => {
        const showsFoot = y + height + space.xl - viewport.current.height;
        const showsHead = y - space.sm;
        const top = Math.max(0, Math.min(Math.max(viewport.current.top, showsFoot), showsHead));
        if (top === viewport.current.top) return;
        viewport.current.top = top;
        // The next key pressed would stop an animation halfway.
        scroller.current?.scrollTo({ y: top, animated: false });
      });
    }
    function markFaulty(field: Field): () => void {
      faulty.current.add(field);
      if (field === current.current) reveal(field);
      return () => void faulty.current.delete(field);
    }
    return { reveal, markFaulty, revealProblem: () => setProblemRequests((count) => count + 1) };
  });

  // An effect, since the press that asks is also the one that makes the fields show their errors.
  useEffect(() => {
    if (problemRequests === 0) return;
    let highest = Infinity;
    for (const field of faulty.current) {
      measure(field, content, (y) => {
        if (y < highest) fields.reveal(field);
        highest = Math.min(highest, y);
      });
    }
  }, [problemRequests, fields]);

  return (
    <FieldsContext value={fields}>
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
          if (shrank && current.current) fields.reveal(current.current);
        }}
      >
        <View ref={content} collapsable={false} style={[styles.grow, style]}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </FieldsContext>
  );
}

function measure(field: Field, within: Field, found: (y: number, height: number) => void): void {
  if (!within.current) return;
  field.current?.measureLayout(within.current, (_x, y, _width, height) => found(y, height));
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
