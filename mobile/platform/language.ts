import type { Language } from '@cbhi/domain';

/** Phones have no page language to declare: their screen readers follow the system's. */
export function declareLanguage(_language: Language): void {}
