import type { MembershipType, Relationship, Sex } from '@cbhi/domain';
import { wordKey, type Layout } from './header';

const HEADINGS = {
  id: ['Household ID', 'Household CBHI ID', 'Card Number', 'CBHI ID', 'የቤተሰብ መለያ ቁጥር'],
  fullName: ['Full Name', 'Name', 'ሙሉ ስም', 'Maqaa Guutuu', 'ሙሉእ ሽም'],
  sex: ['Sex', 'Gender', 'ፆታ', 'ጾታ', 'Saala'],
  birth: ['Date of Birth', 'Birth Date', 'DOB', 'የትውልድ ቀን', 'Guyyaa Dhalootaa', 'ዕለተ ልደት'],
  relationship: ['Relationship', 'Relation', 'ዝምድና', 'Firooma'],
  place: ['Kebele', 'Kebele/Gote', 'Kebele Name', 'Kebele Code', 'ቀበሌ', 'Ganda', 'ጣብያ'],
  village: ['Village', 'Gote', 'Village/Gote', 'ጎጥ', 'Gooxii', 'ቁሸት'],
  type: ['Membership Type', 'የአባልነት ዓይነት'],
  phone: ['Phone', 'Phone Number', 'ስልክ', 'Bilbila', 'ስልኪ'],
  disabled: ['Disabled', 'Disability', 'የአካል ጉዳተኛ'],
  isHead: ['Is Household Head', 'Is Head'],
  profession: ['Profession', 'Occupation'],
} as const;

export type RegisterField = keyof typeof HEADINGS;

export const REGISTER: Layout<RegisterField> = {
  headings: HEADINGS,
  required: ['id', 'fullName', 'sex', 'birth', 'relationship', 'place'],
};

/** Reads a cell as the value that lists it among its words, which are set apart by commas. */
function vocabulary<Value extends string>(
  words: Record<Value, string>,
): (cell: string) => Value | undefined {
  const values = new Map(
    Object.entries<string>(words).flatMap(([value, list]) =>
      [value, ...list.split(',')].map((word) => [wordKey(word), value as Value] as const),
    ),
  );
  return (cell) => (cell ? values.get(wordKey(cell)) : undefined);
}

export const sexOf = vocabulary<Sex>({
  M: 'male, ወንድ, ወ, dhiira, ተባዕታይ',
  F: 'female, ሴት, ሴ, dubara, dhalaa, ኣንስተይቲ',
});

export const relationshipOf = vocabulary<Relationship>({
  head: 'household head, head of household, አባወራ, እማወራ, እማውራ, abbaa warraa, mataa maatii, መራሒ ስድራ',
  spouse: 'wife, husband, ሚስት, ባል, ባለቤት, የትዳር አጋር, niitii, dhirsa, ሰበይቲ, ሰብኣይ',
  child:
    'son, daughter, ward, adopted child, ልጅ, ወንድ ልጅ, ሴት ልጅ, ilma, intala, ijoollee, ውላድ, ወዲ, ጓል',
  parent: 'mother, father, ወላጅ, እናት, አባት, haadha, abbaa, ወላዲ, ኣደ, ኣቦ',
  other:
    'relative, brother, sister, grandchild, grandson, granddaughter, grandparent, grandmother, ' +
    'grandfather, nephew, niece, ሌላ, ዘመድ, ወንድም, እህት, የልጅ ልጅ, አያት, kan biraa, fira, ካልእ',
});

export const typeOf = vocabulary<MembershipType | 'lapsed'>({
  paying: 'ከፋይ, kaffalaa, ከፋሊ',
  indigent: 'መክፈል የማይችል, መክፈል የማይችሉ, harka qalleeyyii',
  lapsed: 'none, expired',
});

export const answerOf = vocabulary({
  yes: '1, y, true, disabled, አዎ, eeyyee, እወ, የአካል ጉዳተኛ, አካል ጉዳተኛ',
  no: '0, n, false, አይ, አይደለም, lakki, ኣይፋል',
});
