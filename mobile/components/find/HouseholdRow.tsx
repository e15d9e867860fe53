import { headOf, type Member } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { CoverChip, SetbackChip } from '@/components/household/StateChips';
import { Row } from '@/components/layout';
import { Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useHouseholdCover } from '@/hooks/household/useHouseholdCover';
import { useReadAhead } from '@/hooks/useDevice';
import { createStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import type { PhoneHousehold } from '@/services/database/householdView';
import { viewHousehold } from '@/services/queries/household';

interface HouseholdRowProps {
  household: PhoneHousehold;
  /** The members by whom the search found it, other than the head. */
  matched?: Member[];
}

/** Redrawn at every keystroke, so it holds as few views as it can. */
export function HouseholdRow({ household, matched = [] }: HouseholdRowProps): ReactElement {
  const { t } = useWording();
  const members = matched
    .map((one) => `${t(`relationship.${one.relationship}`)}: ${one.fullName}`)
    .join('\n');
  const styles = useStyles();
  const { label, tone, dates, owing } = useHouseholdCover(household);
  const readAhead = useReadAhead(viewHousehold);
  const open = (): void => {
    Keyboard.dismiss();
    router.push({ pathname: '/household/[id]', params: { id: household.id } });
  };
  return (
    <Touchable
      testID="household-row"
      onPressIn={() => readAhead(household.id)}
      onPress={open}
      style={styles.row}
    >
      <Text variant="strong">{headOf(household)?.fullName}</Text>
      <Text variant="small" color="muted">
        {`${household.householdNumber} · ${household.village}`}
      </Text>
      {members !== '' && (
        <Text variant="label" color="link" testID="matched-members">
          {members}
        </Text>
      )}
      <Row style={styles.status}>
        <CoverChip cover={{ label, tone }} />
        <Text variant="small" color="muted">
          {[dates, owing].filter(Boolean).join(' · ')}
        </Text>
      </Row>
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
