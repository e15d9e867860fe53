import { headOf } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { MembershipChip, SetbackChip } from '@/components/household/StateChips';
import { Row } from '@/components/layout';
import { Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useStanding } from '@/hooks/household/useStanding';
import { createStyles } from '@/hooks/useTheme';
import type { PhoneHousehold } from '@/services/database/householdView';

/** Redrawn at every keystroke, so it holds as few views as it can. */
export function HouseholdRow({ household }: { household: PhoneHousehold }): ReactElement {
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
      {status && (
        <Row style={styles.status}>
          <MembershipChip status={status} />
          <Text variant="small" color="muted">
            {expiry}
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
