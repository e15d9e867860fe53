export type PaletteName = 'navy' | 'daylight';
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Colors {
  page: string;
  pageDiscs: readonly [string, string, string];
  hero: string;
  heroDisc: string;
  card: string;
  hairline: string;
  /** Opaque, for whatever floats above the page. */
  sheet: string;
  scrim: string;
  /** The light surface of notices and main tiles. Its content is drawn in Daylight. */
  paper: string;
  text: string;
  muted: string;
  link: string;
  success: string;
  warning: string;
  danger: string;
  accent: string;
  control: string;
  controlBorder: string;
  field: string;
  fieldBorder: string;
  main: string;
  onMain: string;
  tileButton: string;
  tabBar: string;
  tabSelected: string;
  tabActive: string;
  tabResting: string;
}

export interface Theme {
  name: PaletteName;
  statusBar: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, { fill: string; text: string }>;
}

export const space = { xxs: 4, xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;
export const radius = { control: 14, notice: 18, card: 22, hero: 28, round: 999 } as const;
export const size = {
  touch: 48,
  control: 52,
  badge: 40,
  pageWidth: 640,
  dialogWidth: 420,
} as const;

// One family draws both Ge'ez and Latin. Bold is a family of its own, so never set fontWeight.
export const fonts = {
  regular: 'NotoSansEthiopic-Regular',
  bold: 'NotoSansEthiopic-Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
} as const;

export const pressedLook = { opacity: 0.7 } as const;
export const disabledLook = { opacity: 0.45 } as const;

const sharedColors = {
  heroDisc: 'rgba(38,208,214,0.1)',
  scrim: 'rgba(2,16,28,0.7)',
  tileButton: '#197D71',
  tabBar: '#0C6A80',
  tabSelected: 'rgba(255,255,255,0.18)',
  tabActive: '#FFFFFF',
  tabResting: '#D3E5E9',
};

const navy: Theme = {
  name: 'navy',
  statusBar: 'light',
  colors: {
    ...sharedColors,
    page: '#062C49',
    pageDiscs: ['rgba(19,195,178,0.1)', 'rgba(52,174,213,0.08)', 'rgba(112,208,115,0.08)'],
    hero: 'rgba(12,106,128,0.48)',
    card: 'rgba(255,255,255,0.08)',
    hairline: 'rgba(255,255,255,0.12)',
    sheet: '#0E3A5A',
    paper: '#F8FAFC',
    text: '#FFFFFF',
    muted: '#D2E2EA',
    link: '#8CF0C7',
    success: '#8CF0C7',
    warning: '#FEF3C7',
    danger: '#FED2D2',
    accent: '#8CF0C7',
    control: 'rgba(255,255,255,0.1)',
    controlBorder: 'rgba(255,255,255,0.18)',
    field: 'rgba(255,255,255,0.06)',
    fieldBorder: 'rgba(255,255,255,0.48)',
    main: '#FFFFFF',
    onMain: '#0C6A80',
  },
  tones: {
    neutral: { fill: '#35566E', text: '#F1F6F9' },
    info: { fill: '#14587A', text: '#CDEEFF' },
    success: { fill: '#8CF0C7', text: '#0A4A37' },
    warning: { fill: '#FEF3C7', text: '#7C4504' },
    danger: { fill: '#FED2D2', text: '#8F1616' },
  },
};

const daylight: Theme = {
  name: 'daylight',
  statusBar: 'dark',
  colors: {
    ...sharedColors,
    page: '#F8FAFC',
    pageDiscs: ['rgba(19,195,178,0.1)', 'rgba(52,174,213,0.08)', 'rgba(242,140,40,0.07)'],
    hero: '#0E5E6F',
    card: '#FFFFFF',
    hairline: '#D9E2E8',
    sheet: '#FFFFFF',
    paper: '#FFFFFF',
    text: '#111827',
    muted: '#475866',
    link: '#0E5E6F',
    success: '#116149',
    warning: '#7C4504',
    danger: '#A61B1B',
    accent: '#F28C28',
    control: '#E6F0F2',
    controlBorder: '#BCD0D6',
    field: '#FFFFFF',
    fieldBorder: '#6F8290',
    main: '#0E5E6F',
    onMain: '#FFFFFF',
  },
  tones: {
    neutral: { fill: '#E5EBF0', text: '#173041' },
    info: { fill: '#DAEFF6', text: '#0E5E6F' },
    success: { fill: '#D5F5E7', text: '#116149' },
    warning: { fill: '#FEF3C7', text: '#7C4504' },
    danger: { fill: '#FEE2E2', text: '#A61B1B' },
  },
};

export const themes: Record<PaletteName, Theme> = { navy, daylight };
