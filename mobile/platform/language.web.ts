import type { Language } from '@cbhi/domain';

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
