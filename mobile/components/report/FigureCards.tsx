import {
  CASH_BOOK,
  enrolledOf,
  peopleOf,
  type AMOUNTS,
  type CashTotals,
  type COUNTS,
  type Report,
  type ReportFigures,
  type ReportTargets,
} from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, Subheading, Text, ValueRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { shareText } from '@/i18n/reportText';

interface FigureCardsProps {
  report: Report;
  /** The woreda's, a kebele's or an officer's. */
  figures: ReportFigures & Partial<ReportTargets> & { cashBook?: CashTotals };
  wholePeriod: boolean;
}

interface SectionProps {
  title: string;
  total?: number;
  hint?: string;
  children: ReactNode;
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" color="muted" style={styles.hint}>
      {text}
    </Text>
  );
}

function Section({ title, total, hint, children }: SectionProps): ReactElement {
  return (
    <Card tight testID="figures">
      <Subheading
        title={title}
        trailing={total !== undefined && <Text variant="heading">{total}</Text>}
      />
      {!!hint && <Hint text={hint} />}
      {children}
    </Card>
  );
}

export function FigureCards({ report, figures, wholePeriod }: FigureCardsProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { eligible, lastYear, cashBook } = figures;
  const [from, to] = [format.date(report.from), format.date(report.to)];
  const counts = (...names: (typeof COUNTS)[number][]): ReactElement[] =>
    names.map((name) => (
      <ValueRow key={name} label={t(`report.figure.${name}`)} value={String(figures[name])} />
    ));
  const amount = (name: (typeof AMOUNTS)[number] | keyof CashTotals, santim: number) => (
    <ValueRow key={name} label={t(`report.figure.${name}`)} value={format.money(santim)} />
  );
  const amounts = (...names: (typeof AMOUNTS)[number][]): ReactElement[] =>
    names.map((name) => amount(name, figures[name]));
  // Many schemes never have these.
  const amountsIfAny: typeof amounts = (...names) =>
    amounts(...names.filter((name) => figures[name] !== 0));

  return (
    <>
      <Section
        title={t('report.households')}
        total={enrolledOf(figures)}
        hint={t('report.householdsHint')}
      >
        {counts('newPaying', 'newIndigent', 'renewedPaying', 'renewedIndigent')}
        <Divider />
        {counts('maleHeads', 'femaleHeads')}
        {figures.late !== 0 && counts('late')}
      </Section>
      <Section
        title={t('report.toDate')}
        hint={wholePeriod ? undefined : t('report.toDateHint', { date: to })}
      >
        <ValueRow
          label={t(eligible ? 'report.figure.ofEligible' : 'report.figure.enrolled')}
          value={shareText(wording, figures.enrolledToDate, eligible)}
        />
        <ValueRow
          label={t(lastYear ? 'report.figure.ofLastYear' : 'report.figure.renewed')}
          value={shareText(wording, figures.renewedToDate, lastYear)}
        />
        {counts('partPaid')}
        {amounts('outstanding', 'owedBack')}
      </Section>
      <Section
        title={t('report.people')}
        total={peopleOf(figures)}
        hint={wholePeriod ? undefined : t('report.netHint')}
      >
        {counts('coreMale', 'coreFemale', 'extraMale', 'extraFemale')}
      </Section>
      <Section title={t('report.money')}>
        {amounts('cash')}
        {amountsIfAny('bank', 'voided')}
        {amounts('refunded')}
        <Divider />
        <Hint text={t('report.kept')} />
        {amounts('contributions', 'extraCharges')}
        {amountsIfAny('fees')}
        <Divider />
        {amounts('subsidy')}
      </Section>
      {cashBook && (
        <Section title={t('report.cashBook')} hint={t('report.cashBookHint', { from, to })}>
          {CASH_BOOK.map((name) => amount(name, cashBook[name]))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: space.xs } });
