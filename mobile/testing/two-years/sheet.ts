// The people and the birr, worked out from the rules. Never copy a figure here from the app's output.
import type { IsoDate } from '@cbhi/domain';

/** A report's line for the woreda, in birr. What is left out is 0. */
export type Figures = Record<string, number>;

export interface Page {
  /** Everyone who is covered on each day. */
  covered: Record<IsoDate, string>;
  /** By head. */
  outstanding: Record<string, number>;
  owedBack: Record<string, number>;
  cash: Record<string, [received: number, refunded: number, handedOver: number, inHand: number]>;
  /** By period, the first one first. */
  years: Figures[];
  /** Households enrolled in the latest period, in Ambo Mesk, Kudmi and Merawi. */
  byKebele: number[];
  /** By Ethiopian month. */
  months: Record<string, Figures>;
}

const REGISTER = 'Abebe Tigist Samuel Workitu Fatuma Nuru Lemma Aster Yonas';
const RENEWED = 'Abebe Tigist Samuel Fatuma Nuru Aster Yonas Girma Hana';
const FIRST_WEEK = `${RENEWED} Kassa Mulu Tesfaye Genet Bontu Zewditu Meron`;
const CAMPAIGN = `${FIRST_WEEK} Jemal Sofia Solomon Demeke`;
const SPRING = `${CAMPAIGN} Workitu Liya Amina`;
const SECOND_YEAR = `${RENEWED} Workitu Liya Amina Selam Kassa Mulu Zewditu Meron Jemal Sofia Kedir Bekele`;

// prettier-ignore
const firstWeek = {
  newPaying: 3, newIndigent: 1, renewedPaying: 3, renewedIndigent: 1, partPaid: 1, lastYear: 3,
  maleHeads: 6, femaleHeads: 2, coreMale: 8, coreFemale: 10, extraMale: 1, extraFemale: 1,
  cash: 7220, bank: 1710, contributions: 8510, extraCharges: 300, fees: 120,
  subsidy: 1260 + 1600, outstanding: 1100,
};

/** Tesfaye's family is entered twice, and Jemal's 1,750 is in Dawit's book but on no membership. */
export const AFTER_THE_FIRST_SYNC: Page = {
  covered: { '2027-01-14': REGISTER, '2027-03-10': `${FIRST_WEEK} Lemma Tesfaye Genet Bontu` },
  outstanding: { Abebe: 300, Solomon: 800 },
  owedBack: {},
  cash: { hirut: [5920, 0, 0, 5920], dawit: [3050, 0, 0, 3050] },
  years: [firstWeek],
  byKebele: [5, 0, 3],
  months: { '2019-05': firstWeek },
};

// prettier-ignore
const putRight = {
  ...firstWeek, newPaying: 2, newIndigent: 2, coreFemale: 9,
  cash: 8970, contributions: 7700, fees: 80, subsidy: 1260 + 1600 + 1300, owedBack: 2600,
};

export const AFTER_THE_MERGE: Page = {
  ...AFTER_THE_FIRST_SYNC,
  covered: { '2027-01-16': REGISTER, '2027-03-10': `${FIRST_WEEK} Lemma Jemal Sofia` },
  owedBack: { Kassa: 1300, Tesfaye: 1300 },
  years: [putRight],
  months: { '2019-05': putRight },
};

// prettier-ignore
const tir = {
  ...putRight, newPaying: 4, partPaid: 0, maleHeads: 8, coreMale: 10,
  cash: 11_070, refunded: 2600, contributions: 9720, fees: 160, outstanding: 300, owedBack: 0,
};

export const AFTER_THE_CAMPAIGN: Page = {
  covered: { '2027-02-10': REGISTER, '2027-03-10': `${CAMPAIGN} Lemma` },
  outstanding: { Abebe: 300 },
  owedBack: {},
  cash: { hirut: [6720, 1300, 5320, 100], dawit: [4350, 1300, 1750, 1300] },
  years: [tir],
  byKebele: [6, 0, 4],
  months: { '2019-05': tir },
};

// prettier-ignore
const miyazya = {
  coreMale: -1, coreFemale: 2, extraFemale: 1, lastYear: 3,
  cash: 300, voided: 400, extraCharges: 300, outstanding: 400,
};
// prettier-ignore
const firstYear = {
  ...tir, coreMale: 9, coreFemale: 11, extraFemale: 2,
  cash: 11_370, voided: 400, extraCharges: 600, outstanding: 400,
};

/** Kedir is not paid for, and Selam's household has no membership. Tir's figures stay. */
export const IN_SPRING: Page = {
  covered: { '2027-03-10': `${CAMPAIGN} Lemma`, '2027-04-25': SPRING, '2028-03-10': '' },
  outstanding: { Jemal: 400 },
  owedBack: {},
  cash: { hirut: [7020, 1300, 5720, 0], dawit: [4350, 1300, 1750, 1300] },
  years: [firstYear],
  byKebele: [5, 0, 5],
  months: { '2019-05': tir, '2019-08': miyazya },
};

/** Kedir is paid for next year, and so is covered for the rest of this one at no charge. */
const firstYearsEnd = { ...firstYear, extraMale: 2, outstanding: 0 };
// prettier-ignore
const renewals = {
  newPaying: 1, renewedPaying: 6, renewedIndigent: 2, lastYear: 10,
  maleHeads: 5, femaleHeads: 4, coreMale: 7, coreFemale: 10, extraMale: 2, extraFemale: 2,
  cash: 10_100, bank: 1900, contributions: 10_800, extraCharges: 1150, fees: 50,
  subsidy: 1400 + 1750,
};

export const AFTER_THE_RENEWALS: Page = {
  covered: { '2028-01-14': `${SPRING} Kedir`, '2028-03-10': SECOND_YEAR },
  outstanding: {},
  owedBack: {},
  cash: { hirut: [14_770, 1300, 5720, 7750], dawit: [6700, 1300, 1750, 3650] },
  years: [firstYearsEnd, renewals],
  byKebele: [6, 0, 3],
  months: { '2019-05': tir, '2019-08': miyazya },
};

// prettier-ignore
const secondYear = {
  ...renewals, renewedPaying: 7, late: 1, maleHeads: 6, coreMale: 8,
  cash: 11_500, contributions: 12_200,
};

/** Tesfaye and Demeke have not renewed. */
export const IN_THE_SECOND_YEAR: Page = {
  ...AFTER_THE_RENEWALS,
  covered: {
    '2027-03-10': `${CAMPAIGN} Lemma`,
    '2028-03-09': `${SPRING} Kedir`,
    '2028-03-15': `${SECOND_YEAR} Solomon`,
  },
  cash: { hirut: [14_770, 1300, 13_470, 0], dawit: [8100, 1300, 6800, 0] },
  years: [firstYearsEnd, secondYear],
  byKebele: [6, 0, 4],
};
