import { addisTime, type CashEntry } from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { CashNotes, hasNotes } from './CashNotes';
import { entryName, householdName, signedAmount } from './cashText';

interface CashRowProps {
  entry: CashEntry;
  /** For a row that stands under no day's heading. */
  dated?: boolean;
  onPress?: () => void;
  onPressIn?: () => void;
  children?: ReactNode;
}

export function CashRow({ entry, dated, children, ...press }: CashRowProps): ReactElement {
  const wording = useWording();
  const time = dated ? wording.format.dateTime(entry.at) : addisTime(Date.parse(entry.at));
  const notes = hasNotes(entry) && <CashNotes entry={entry} />;
  return (
    <ListRow
      card
      testID="cash-row"
      title={`${signedAmount(entry, wording)} · ${entryName(entry, wording)}`}
      subtitle={[householdName(entry), time].filter(Boolean).join(' · ')}
      {...press}
    >
      {(notes || children) && (
        <>
          {notes}
          {children}
        </>
      )}
    </ListRow>
  );
}
