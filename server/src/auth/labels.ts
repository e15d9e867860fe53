import type { Language } from '@cbhi/domain';

const en = {
  language: 'English',
  product: 'Community health insurance',
  title: 'Sign in',
  intro: 'Use the account that your woreda office gave you.',
  username: 'Username',
  password: 'Password',
  submit: 'Sign in',
  forgotten: 'Forgot your password? Ask your woreda office for a new one.',
  wrongPassword: 'The username or password is wrong. Check both and try again.',
  tooManyGuesses: 'Too many attempts. Wait {minutes} minutes, then try again.',
  deactivated:
    'This account has been closed. If this phone has unsent work, enter the password again to hand it to your supervisor.',
  handOver: 'Hand over unsent work',
  badLink: 'This sign-in link is not valid. Go back to the app and start again.',
};

export type Labels = typeof en;
export type Notice = 'wrongPassword' | 'tooManyGuesses' | 'deactivated' | 'badLink';

/** The translations are model-written and await native review. */
export const LABELS: Record<Language, Labels> = {
  en,
  am: {
    language: 'አማርኛ',
    product: 'የማህበረሰብ አቀፍ የጤና መድህን',
    title: 'መግቢያ',
    intro: 'የወረዳዎ ጽሕፈት ቤት የሰጠዎትን መለያ ይጠቀሙ።',
    username: 'የተጠቃሚ ስም',
    password: 'የይለፍ ቃል',
    submit: 'ግባ',
    forgotten: 'የይለፍ ቃልዎን ረሱ? ከወረዳዎ ጽሕፈት ቤት አዲስ ይጠይቁ።',
    wrongPassword: 'የተጠቃሚ ስሙ ወይም የይለፍ ቃሉ ትክክል አይደለም። ሁለቱንም አረጋግጠው እንደገና ይሞክሩ።',
    tooManyGuesses: 'ሙከራ በዝቷል። {minutes} ደቂቃ ቆይተው እንደገና ይሞክሩ።',
    deactivated: 'ይህ መለያ ተዘግቷል። በዚህ ስልክ ያልተላከ ሥራ ካለ ለተቆጣጣሪዎ ለማስረከብ የይለፍ ቃሉን እንደገና ያስገቡ።',
    handOver: 'ያልተላከ ሥራ አስረክብ',
    badLink: 'ይህ የመግቢያ አገናኝ አይሠራም። ወደ መተግበሪያው ተመልሰው እንደገና ይጀምሩ።',
  },
  om: {
    language: 'Afaan Oromo',
    product: 'Inshuraansii Fayyaa Hawaasaa',
    title: 'Seeni',
    intro: 'Herrega waajjirri aanaa keessanii isiniif kenne fayyadamaa.',
    username: 'Maqaa fayyadamaa',
    password: 'Jecha darbii',
    submit: 'Seeni',
    forgotten: 'Jecha darbii dagattanii? Waajjira aanaa keessanii haaraa gaafadhaa.',
    wrongPassword:
      "Maqaan fayyadamaa yookiin jechi darbii sirrii miti. Mirkaneessaatii irra deebi'aa yaalaa.",
    tooManyGuesses: "Yaaliin baay'ateera. Daqiiqaa {minutes} eegaatii irra deebi'aa yaalaa.",
    deactivated:
      "Herregni kun cufameera. Bilbila kana irra hojiin hin ergamne yoo jiraate, to'ataa keessanitti dabarsuuf jecha darbii irra deebi'aa galchaa.",
    handOver: 'Hojii hin ergamne dabarsi',
    badLink: "Liinkiin seensaa kun hin hojjetu. Gara appiitti deebi'aatii ammas jalqabaa.",
  },
  ti: {
    language: 'ትግርኛ',
    product: 'ማሕበረሰብ መሰረት ዝገበረ መድሕን ጥዕና',
    title: 'መእተዊ',
    intro: 'ቤት ፅሕፈት ወረዳኹም ዝሃበኩም መለለዪ ተጠቐሙ።',
    username: 'ሽም ተጠቃሚ',
    password: 'መሕልፍ ቃል',
    submit: 'እቶ',
    forgotten: 'መሕልፍ ቃል ረሲዕኩም ዶ? ካብ ቤት ፅሕፈት ወረዳኹም ሓድሽ ሕተቱ።',
    wrongPassword: 'ሽም ተጠቃሚ ወይ መሕልፍ ቃል ትኽክል ኣይኮነን። ክልቲኡ ኣረጋጊፅኩም ደጊምኩም ፈትኑ።',
    tooManyGuesses: 'ፈተነ በዚሑ። {minutes} ደቒቕ ፀኒሕኩም ደጊምኩም ፈትኑ።',
    deactivated: 'እዚ መለለዪ ተዓፅዩ እዩ። ኣብዚ ስልኪ ዘይተልኣኸ ስራሕ እንተሃልዩ ንተቖፃፃሪኹም ንምርካብ መሕልፍ ቃል ደጊምኩም ኣእትዉ።',
    handOver: 'ዘይተልኣኸ ስራሕ ኣረክብ',
    badLink: 'እዚ መእተዊ መላግቦ ኣይሰርሕን። ናብቲ መተግበሪ ተመሊስኩም ደጊምኩም ጀምሩ።',
  },
};
