import { headOf, outstandingOn, type Member } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MembershipChip, SetbackChip } from '@/components/household/StateChips';
import { Row } from '@/components/layout';
import { Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useStanding } from '@/hooks/household/useStanding';
import { useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { PhoneHousehold } from '@/services/database/householdView';

interface HouseholdRowProps {
  household: PhoneHousehold;
  /** The members by whom the search found it, other than the head. */
  matched?: Member[];
}

/** Redrawn at every keystroke, so it holds as few views as it can. */
export function HouseholdRow({ household, matched = [] }: HouseholdRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outstanding = outstandingOn(household, useWorkspace().today);
  const members = matched.map((one) => `${t(`relationship.${one.relationship}`)}: ${one.fullName}`);
  const styles = useStyles();
  const { status, expiry } = useStanding(household);
  const open = (): void => {
    Keyboard.dismiss();
    router.push({ pathname: '/household/[id]', params: { id: household.id } });
  };
  return (
    <Touchable testID="household-row" onPress={open} style={styles.row}>
      <Text variant="strong">{headOf(household)?.fullName}</Text>
      <Text variant="small" color="muted">
        {`${household.householdNumber} · ${household.village}`}
      </Text>
      {members.length > 0 && (
        <Text variant="label" color="link" testID="matched-members">
          {members.join('\n')}
        </Text>
      )}
      {status && (
        <Row style={styles.status}>
          <MembershipChip status={status} />
          <Text variant="small" color="muted">
            {outstanding > 0
              ? `${expiry} · ${t('find.owes', { amount: format.money(outstanding) })}`
              : expiry}
          </Text>
        </Row>
      )}
      {household.setback && (
        <Row style={styles.status}>
          <SetbackChip state={household.setback.state} />
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.notice,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  status: { marginTop: space.xs },
}));
