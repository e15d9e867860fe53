import { EXTRA_RULES, LIMITS, type FieldProblems } from '@cbhi/domain';
import { Fragment, type ReactElement } from 'react';
import {
  Button,
  Card,
  ChoiceChips,
  Divider,
  FieldNote,
  Subheading,
  TextField,
} from '@/components/ui';
import type { BandDraft, PeriodDraft, PeriodNumberField } from '@/forms/periodDraft';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';

interface TariffFieldsProps {
  draft: PeriodDraft;
  problems: FieldProblems<keyof PeriodDraft>;
  onChange: (change: Partial<PeriodDraft>) => void;
}

const BAND_FIELDS = ['name', 'premiumPerHousehold', 'premiumPerExtraMember'] as const;

export function TariffFields({ draft, problems, onChange }: TariffFieldsProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const { bands, extraRule } = draft;
  const setBand = (band: BandDraft, changed?: BandDraft): void =>
    onChange({ bands: bands.flatMap((one) => (one === band ? (changed ?? []) : one)) });
  const addBand = (): void =>
    onChange({
      bands: [...bands, { name: '', premiumPerHousehold: '', premiumPerExtraMember: '0' }],
    });
  const numberField = (field: PeriodNumberField): ReactElement => (
    <TextField
      label={t(`supervise.periods.${field}`)}
      inputMode={field === 'includedMembers' ? 'numeric' : 'decimal'}
      value={draft[field]}
      onChangeText={(text) => onChange({ [field]: text })}
      error={problemText(problems[field])}
    />
  );

  return (
    <Card>
      <Subheading title={t('supervise.periods.premium')} />
      {numberField('premiumPerHousehold')}
      <ChoiceChips
        label={t('supervise.tariff.extraRule')}
        hint={extraRule === 'core_family' ? t('supervise.tariff.coreHint') : undefined}
        options={EXTRA_RULES.map((value) => ({
          value,
          label: t(`supervise.tariff.rules.${value}`),
        }))}
        value={extraRule}
        onChange={(value) => onChange({ extraRule: value })}
      />
      {extraRule === 'headcount' && numberField('includedMembers')}
      {numberField('premiumPerExtraMember')}
      {numberField('registrationFee')}
      {bands.map((band, index) => (
        <Fragment key={index}>
          <Divider />
          {BAND_FIELDS.map((field) => (
            <TextField
              key={field}
              label={t(`supervise.tariff.band.${field}`, { n: index + 1 })}
              inputMode={field === 'name' ? 'text' : 'decimal'}
              value={band[field]}
              onChangeText={(text) => setBand(band, { ...band, [field]: text })}
            />
          ))}
          <Button
            kind="link"
            label={t('supervise.tariff.removeBand', { n: index + 1 })}
            onPress={() => setBand(band)}
          />
        </Fragment>
      ))}
      <FieldNote error={problemText(problems.bands)} />
      {bands.length < LIMITS.bands && (
        <Button kind="second" icon="add" label={t('supervise.tariff.addBand')} onPress={addBand} />
      )}
    </Card>
  );
}
