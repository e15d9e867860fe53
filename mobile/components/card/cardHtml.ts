import {
  activeMembers,
  headFirst,
  coveredSince,
  type IsoDate,
  type Kebele,
  type Member,
} from '@cbhi/domain';
import encodeQR from 'qr';
import { element, escapeHtml, printedPage } from '@/components/print/html';
import { personCovers } from '@/i18n/coverText';
import type { Wording } from '@/i18n/format';
import { countedOf, type PhoneHousehold } from '@/services/database/householdView';

export interface CardContext extends Wording {
  today: IsoDate;
  kebele: Kebele | undefined;
  /** Data addresses, by member id. */
  photos: ReadonlyMap<string, string>;
  ageText: (member: Member) => string;
}

// Three to a row, so that a family of 15 fits one A4 page.
const STYLE = `@page{margin:10mm}body{max-width:190mm;margin:0 auto;font-size:9pt;overflow-wrap:anywhere}
header{display:flex;justify-content:space-between;gap:4mm}header svg{width:32mm;height:32mm;flex:none}
h1{font-size:22pt;margin:1mm 0}h2{font-size:13pt;margin:0}h3{font-size:10pt;margin:0}p{margin:1mm 0}
ul{display:grid;grid-template-columns:repeat(3,1fr);gap:2mm;padding:0;margin:3mm 0}
li{display:flex;gap:2mm;padding:1.5mm;border:1px solid;border-radius:2mm;break-inside:avoid}
img,.blank{width:21mm;height:27mm;flex:none;object-fit:cover}.blank{border:1px dashed;box-sizing:border-box}`;

/** The card has no amounts and no membership type, so that it marks no family as indigent. */
export function cardHtml(household: PhoneHousehold, context: CardContext): string {
  const { t, format, language, today, kebele, photos, ageText } = context;
  const { householdNumber, temporaryNumber, village } = household;
  const counted = countedOf(household);
  const covers = personCovers(household, today, context);

  const entry = (member: Member): string => {
    const cover = covers.get(member.id)?.cover;
    const dates =
      cover && cover.state !== 'uncovered'
        ? t('card.covered', {
            from: format.date(coveredSince(counted, member, cover)),
            to: format.date(cover.until),
          })
        : t('cover.none');
    const photo = photos.get(member.id);
    const facts = [
      t(`relationship.${member.relationship}`),
      t(`sex.${member.sex}`),
      ageText(member),
    ];
    return [
      '<li>',
      photo ? `<img alt="" src="${escapeHtml(photo)}">` : '<div class="blank"></div>',
      `<div>${element('h3', member.fullName)}${element('p', facts.join(' · '))}<p>${element('b', dates)}</p></div>`,
      '</li>',
    ].join('');
  };

  // An edit that the server has not accepted could put another name on someone's cover.
  const members = headFirst(activeMembers(counted));
  return printedPage(householdNumber, language, STYLE, [
    '<header><div>',
    element('h2', `${t('slip.title')} · ${t('card.title')}`),
    element('h1', householdNumber),
    element('p', [village, kebele?.name, kebele?.woreda].filter(Boolean).join(' · ')),
    householdNumber === temporaryNumber ? element('p', t('slip.temporary')) : '',
    `</div>${encodeQR(householdNumber, 'svg', { border: 4 })}</header>`,
    `<ul>${members.map(entry).join('')}</ul>`,
    element('p', t('card.printed', { date: format.date(today) })),
  ]);
}
