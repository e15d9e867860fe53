import type { CashTotals, Santim } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Hero } from '@/components/layout';
import { Card, ValueRow } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { inHandLabel } from './cashText';

const PARTS = ['received', 'refunded', 'handedOver'] as const;

interface CashSumsProps {
  totals: CashTotals & { unaccepted?: Santim };
  officerName?: string;
}

/** Opens a book: what is in hand, and the three sums that make it up. */
export function CashSums({ totals, officerName }: CashSumsProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  return (
    <>
      <Hero
        testID="cash-in-hand"
        eyebrow={inHandLabel(totals.inHand, wording)}
        title={format.money(Math.abs(totals.inHand))}
        subtitle={officerName}
      />
      <Card tight>
        {PARTS.map((part) => (
          <ValueRow
            key={part}
            testID={`cash-${part}`}
            label={t(`cash.${part}`)}
            value={format.money(totals[part])}
          />
        ))}
        {!!totals.unaccepted && (
          <ValueRow
            testID="cash-unsynced"
            label={t('cash.unsyncedWork')}
            value={format.money(totals.unaccepted)}
            color="warning"
          />
        )}
      </Card>
    </>
  );
}
