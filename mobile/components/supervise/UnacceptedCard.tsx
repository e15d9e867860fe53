import { ITEM_TYPES, type UnacceptedItem } from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/layout';
import { Card, StatusChip, Text, ValueRow } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';

interface UnacceptedCardProps {
  item: UnacceptedItem;
  children?: ReactNode;
}

/** Work that the server held or refused: whose it is, why, and the cash taken for it. */
export function UnacceptedCard({ item, children }: UnacceptedCardProps): ReactElement {
  const { t, format } = useWording();
  const problemText = useProblemText();
  const kind = ITEM_TYPES.find((type) => type.kind === item.kind)?.kind;
  const action = kind ? t(`actionKind.${kind}`) : t('supervise.held.unreadable');
  const amount = format.money(item.amount);
  // A hand-over's number is that of a bank slip.
  const cashLabel =
    item.receiptNumber && kind !== 'handover'
      ? t('supervise.held.receipt', { number: item.receiptNumber })
      : (item.receiptNumber ?? t('supervise.held.cash'));
  return (
    <Card testID="unaccepted">
      <Column gap="xxs">
        <Text variant="strong">{item.subject ? `${action} · ${item.subject}` : action}</Text>
        <Text color="warning">{problemText(item.error)}</Text>
        {!!item.note && <Text>{t('history.reason', { reason: item.note })}</Text>}
        {!!item.kebeleName && <ValueRow label={t('household.kebele')} value={item.kebeleName} />}
        {item.type && (
          <ValueRow label={t('membership.type')} value={t(`membershipType.${item.type}`)} />
        )}
        <ValueRow label={t('supervise.held.officer')} value={item.officerName} />
        {item.capturedAt !== null && (
          <ValueRow label={t('supervise.held.captured')} value={format.dateTime(item.capturedAt)} />
        )}
        <ValueRow label={t('supervise.held.received')} value={format.dateTime(item.receivedAt)} />
        <ValueRow
          label={cashLabel}
          value={
            item.amount === 0
              ? t('supervise.held.noCash')
              : item.method === 'bank'
                ? t('membership.atBank', { amount })
                : amount
          }
        />
        {item.discarded && (
          <Row>
            <StatusChip label={t('supervise.held.discarded')} icon="trash-outline" />
          </Row>
        )}
      </Column>
      {children}
    </Card>
  );
}
