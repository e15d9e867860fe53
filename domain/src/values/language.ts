export const LANGUAGES = ['am', 'om', 'ti', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
