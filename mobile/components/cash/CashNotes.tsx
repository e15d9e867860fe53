import type { CashEntry, CashState } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { StatusChip, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { changeText } from './cashText';

type Mark = Exclude<CashState, 'recorded'> | 'unconfirmed' | 'bank';

const TONES: Record<Mark, Tone> = {
  pending: 'warning',
  held: 'warning',
  unconfirmed: 'warning',
  refused: 'danger',
  rejected: 'danger',
  confirmed: 'success',
  voided: 'neutral',
  discarded: 'neutral',
  bank: 'neutral',
};

/** An ordinary receipt or refund has no mark. */
function markOf({ kind, state, method }: CashEntry): Mark | undefined {
  if (method === 'bank' && state !== 'voided' && state !== 'discarded') return 'bank';
  if (state !== 'recorded') return state;
  return kind === 'handover' ? 'unconfirmed' : undefined;
}

export function hasNotes(entry: CashEntry): boolean {
  return markOf(entry) !== undefined || entry.changes !== undefined;
}

/** An entry's state, where its cash went if it was discarded, and what supervisors have done to it. */
export function CashNotes({ entry }: { entry: CashEntry }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const mark = markOf(entry);
  const notes = (entry.changes ?? []).map((change) => changeText(change, wording));
  if (entry.state === 'discarded') notes.push(t(`cash.fate.${entry.fate ?? 'unsaid'}`));
  return (
    <Column gap="xs" style={styles.fill}>
      {mark && (
        <Row>
          <StatusChip tone={TONES[mark]} label={t(`cash.state.${mark}`)} />
        </Row>
      )}
      {notes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, flexShrink: 1 } });
