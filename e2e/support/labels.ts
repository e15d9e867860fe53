import { readFileSync } from 'node:fs';
import type { Language } from '@cbhi/domain';

interface Labels {
  [key: string]: string | Labels;
}

export type Translate = (key: string, values?: Record<string, string>) => string;

/** The app's own labels in one language. */
export function labelsOf(language: Language): Translate {
  const labels: Labels = JSON.parse(readFileSync(`mobile/locales/${language}.json`, 'utf8'));
  return (key, values = {}) => {
    let found: string | Labels | undefined = labels;
    for (const part of key.split('.')) found = typeof found === 'object' ? found[part] : undefined;
    if (typeof found !== 'string') throw new Error(`${language} has no label ${key}`);
    return found.replace(/{{(\w+)}}/g, (_, name: string) => values[name] ?? '');
  };
}
