import { addisDayOf, type HandoverSheet } from '@cbhi/domain';
import { element, printedPage, table } from '@/components/print/html';
import type { Wording } from '@/i18n/format';
import { changeText, entryName, householdName, signedAmount } from './cashText';

interface SheetContext extends Wording {
  officerName: string;
}

const STYLE = `body{max-width:180mm;margin:8mm auto;font-size:10pt}h1{font-size:18pt;margin:0}
p{margin:1mm 0}table{width:100%;border-collapse:collapse;margin-top:4mm}tr{break-inside:avoid}
td{border-top:1px solid;padding:1.5mm 2mm 1.5mm 0;vertical-align:top}
td:last-child{text-align:right;white-space:nowrap}table:last-child td{border:0;padding-top:10mm}`;
const SIGNATURE_LINE = '_'.repeat(30);

/** The sheet that goes to the office with the cash. */
export function sheetHtml(sheet: HandoverSheet, context: SheetContext): string {
  const { t, format, language, officerName } = context;
  const { broughtForward, entries, handover, left } = sheet;
  const total = (label: string, amount: string): string[] => ['', label, '', amount];
  return printedPage(entryName(handover, context), language, STYLE, [
    element('p', t('handover.sheet')),
    element('h1', format.money(handover.amount)),
    element('p', `${officerName} · ${format.dateTime(handover.at)}`),
    element('p', `${t('handover.reference')}: ${handover.reference ?? ''}`),
    ...(handover.changes ?? []).map((change) => element('p', changeText(change, context))),
    table([
      total(t('handover.broughtForward'), format.money(broughtForward)),
      ...entries.map((entry) => [
        format.date(addisDayOf(entry.at)),
        entryName(entry, context),
        householdName(entry),
        signedAmount(entry, context),
      ]),
      total(t('cash.handedOver'), signedAmount(handover, context)),
      total(t(left < 0 ? 'cash.owedToOfficer' : 'handover.left'), format.money(Math.abs(left))),
    ]),
    table([
      [`${t('handover.handedBy')}: ${officerName}`, SIGNATURE_LINE],
      [t('handover.countedBy'), SIGNATURE_LINE],
    ]),
  ]);
}
