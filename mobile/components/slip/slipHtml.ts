import {
  accountOf,
  activeMembers,
  clearedByNext,
  findById,
  isRunning,
  membershipHistory,
  validPayments,
  type IsoDate,
  type Membership,
} from '@cbhi/domain';
import { element, printedPage, table } from '@/components/print/html';
import { householdCoverText, personCovers } from '@/i18n/coverText';
import type { Wording } from '@/i18n/format';
import { priceRows } from '@/i18n/priceText';
import { countedOf, type PhoneHousehold } from '@/services/database/householdView';

interface SlipContext extends Wording {
  today: IsoDate;
  kebeleName: string;
}

const STYLE = `body{max-width:130mm;margin:8mm auto;font-size:11pt}h1{font-size:24pt;margin:0}
h2{font-size:12pt;margin:5mm 0 1mm}p{margin:1mm 0}table{width:100%;border-collapse:collapse;margin-top:2mm}
td{border-top:1px solid;padding:1.5mm 2mm 1.5mm 0;vertical-align:top}`;

/** The slip leaves out the membership type, so that it marks no family as indigent. */
function membershipRows(
  household: PhoneHousehold,
  membership: Membership,
  context: SlipContext,
): string[][] {
  const { t, format } = context;
  const { price, outstanding, refunded } = accountOf(household, membership);
  const cleared = clearedByNext(household, membership);
  const rows = priceRows(price, membership, household.members, context);
  const coverage = {
    from: format.date(membership.coverageStart),
    to: format.date(membership.coverageEnd),
  };
  // A sale that the server has not accepted gives no dates of cover, though its cash was taken.
  const setback = !findById(countedOf(household).memberships, membership.id) && household.setback;
  const dates = setback
    ? t('cover.because', { reason: t(`setback.${setback.state}`) })
    : t('membership.dateRange', coverage);
  return [
    [t('membership.coverage'), dates],
    ...(rows.length > 1 ? rows.map(({ label, value }) => [label, value]) : []),
    [t('membership.premiumDue'), format.money(price.total)],
    ...validPayments(membership).flatMap(({ amount, receiptNumber }) => [
      [t('membership.received'), format.money(amount)],
      [t('membership.receipt'), receiptNumber],
    ]),
    ...(refunded > 0 ? [[t('actionKind.refund'), format.money(refunded)]] : []),
    ...(outstanding > 0 ? [[t('membership.outstanding'), format.money(outstanding)]] : []),
    ...(cleared > 0 ? [[t('household.clearedByNext'), format.money(cleared)]] : []),
  ];
}

export function slipHtml(household: PhoneHousehold, context: SlipContext): string {
  const { t, format, language, today, kebeleName } = context;
  const { householdNumber, temporaryNumber, village } = household;
  const running = membershipHistory(household).filter(
    (one) => isRunning(one, today) && !one.imported,
  );
  const covers = personCovers(household, today, context);
  const members = activeMembers(household).map((member) => [
    member.fullName,
    t(`relationship.${member.relationship}`),
    t(`sex.${member.sex}`),
    covers.get(member.id)?.label ?? '',
  ]);
  return printedPage(householdNumber, language, STYLE, [
    element('h2', t('slip.title')),
    element('p', t('slip.number')),
    element('h1', householdNumber),
    householdNumber === temporaryNumber ? element('p', t('slip.temporary')) : '',
    table([
      [t('slip.kebele'), kebeleName],
      [t('enroll.village'), village],
      [t('slip.status'), householdCoverText(household, today, context).label],
    ]),
    ...running.map((membership) => table(membershipRows(household, membership, context))),
    element('h2', t('slip.members')),
    table(members),
    element('p', format.date(today)),
  ]);
}
