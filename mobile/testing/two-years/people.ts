import type { Relationship, Sex } from '@cbhi/domain';

/** The office's files, as a coordinator would be given them. The register's dates are Ethiopian. */
export const FILES = {
  'kebeles.csv': `code,name,woreda,zone,region
K1,Ambo Mesk,Mecha,West Gojjam,Amhara
K2,Merawi,Mecha,West Gojjam,Amhara
K3,Kudmi,Mecha,West Gojjam,Amhara`,

  'register.csv': `Household ID,Full Name,Sex,Date of Birth,Relationship,Kebele,Membership Type
01/001,Abebe Kebede Ayele,M,1970-3-12,head,Ambo Mesk,paying
01/001,Tigist Alemu Desta,F,1975-13-2,wife,,
01/001,Samuel Abebe Kebede,M,2002-2-1,son,,
01/001,Workitu Gemechu Tola,F,1945,mother,,
01/002,Fatuma Seid Yimer,F,1978-6-6,head,Ambo Mesk,indigent
01/002,Nuru Hassen Ali,M,2008-1-20,son,,
01/003,Lemma Wolde Haile,M,1950-4-4,head,Wenz Dar,paying
01/003,Aster Mekonnen Belay,F,1958-9-9,wife,,
01/003,Yonas Lemma Wolde,M,1992-7-7,son,,
02/001,Girma Tadesse Negash,M,1965-5-5,head,Merawi,lapsed
02/001,Hana Berhanu Asfaw,F,1972-8-8,wife,,`,

  'places.csv': `place,kebele
Wenz Dar,K1`,

  'indigent-1.csv': `Reference,Name,Kebele
01-1,Fatuma Seid Yimer,Ambo Mesk
01-2,Kassa Getahun Molla,Ambo Mesk
02-1,Zewditu Admasu Fenta,Merawi`,

  'indigent-2.csv': `Reference,Name,Kebele
01-1,Fatuma Seid Yimer,Ambo Mesk
02-1,Zewditu Admasu Fenta,Merawi`,
};

/** Those whom officers enter. The story calls a person by their own name, and a family by a member's. */
export const NEWCOMERS: [name: string, sex: Sex, born: string, relationship: Relationship][] = [
  ['Kassa Getahun Molla', 'M', '1961-02-02', 'head'],
  ['Mulu Shiferaw Endale', 'F', '1968-03-03', 'spouse'],
  ['Tesfaye Regassa Dinka', 'M', '1985-04-04', 'head'],
  ['Genet Fikadu Bulcha', 'F', '1990-05-05', 'spouse'],
  ['Bontu Tesfaye Regassa', 'F', '2018-06-06', 'child'],
  ['Solomon Yirga Teklu', 'M', '1979-07-07', 'head'],
  ['Zewditu Admasu Fenta', 'F', '1955-08-08', 'head'],
  ['Meron Sisay Chane', 'F', '1999-09-09', 'other'],
  ['Jemal Umer Abdella', 'M', '1982-10-10', 'head'],
  ['Sofia Nasir Mahmud', 'F', '1988-11-11', 'spouse'],
  ['Kedir Awol Shifa', 'M', '1995-12-12', 'other'],
  ['Demeke Walelign Ejigu', 'M', '1973-01-13', 'head'],
  ['Liya Abebe Kebede', 'F', '2027-04-02', 'child'],
  ['Amina Hassen Ali', 'F', '2027-04-11', 'child'],
  ['Selam Habtamu Zeleke', 'F', '2002-02-14', 'spouse'],
  ['Bekele Mamo Gizaw', 'M', '1991-03-15', 'head'],
];
