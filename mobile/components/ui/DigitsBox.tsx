import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { BOX_LENGTH, type DateBox } from '@/forms/dateEntry';
import { useWording } from '@/hooks/useWording';
import { InputBox } from './InputBox';

export interface DigitsBoxEvents {
  attach: (box: DateBox, input: TextInput | null) => void;
  type: (box: DateBox, typed: string) => void;
  moveOn: (from: DateBox) => void;
  moveBack: (from: DateBox) => void;
  focus: () => void;
  blur: () => void;
}

interface DigitsBoxProps {
  box: DateBox;
  value: string;
  spokenHint: string;
  noteId?: string;
  invalid: boolean;
  events: DigitsBoxEvents;
}

/** A date's day, month or year. */
export function DigitsBox({
  box,
  value,
  spokenHint,
  noteId,
  invalid,
  events,
}: DigitsBoxProps): ReactElement {
  const { t } = useWording();
  return (
    <View style={box === 'year' ? styles.wide : styles.narrow}>
      <InputBox
        ref={(input) => events.attach(box, input)}
        aria-label={t(`date.${box}`)}
        accessibilityHint={spokenHint}
        placeholder={t(`date.${box}`)}
        noteId={noteId}
        invalid={invalid}
        inputMode="numeric"
        returnKeyType="next"
        maxLength={BOX_LENGTH[box]}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        value={value}
        onChangeText={(typed) => events.type(box, typed)}
        onSubmitEditing={() => events.moveOn(box)}
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key === 'Backspace' && value === '') events.moveBack(box);
        }}
        onFocus={events.focus}
        onBlur={events.blur}
        style={styles.digits}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: { flex: 4 },
  wide: { flex: 5 },
  digits: { textAlign: 'center', paddingHorizontal: 2 },
});
