import { LANGUAGES, MINUTE_MS, type Language } from '@cbhi/domain';
import { GUESS_WINDOW_MS } from '../users/guesses';
import { LABELS, type Labels, type Notice } from './labels';
import { STYLE } from './style';

export interface PageState {
  language: Language;
  /** The checked OAuth parameters. Without them there is no form. */
  parameters?: Record<string, string>;
  username?: string;
  notice?: Notice;
}

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function pageAddress(parameters: Record<string, string>, language: Language): string {
  return escaped(`/auth/authorize?${new URLSearchParams({ ...parameters, ui_locales: language })}`);
}

function noticeOf(labels: Labels, notice: Notice | undefined): string {
  if (!notice) return '';
  const text = labels[notice].replace('{minutes}', String(GUESS_WINDOW_MS / MINUTE_MS));
  return `<p class="notice" role="alert">${text}</p>`;
}

/** A closed account can still sign in on purpose, for a token that only hands over unsent work. */
function submitButton(labels: Labels, notice: Notice | undefined): string {
  return notice === 'deactivated'
    ? `<button type="submit" name="handOver" value="true">${labels.handOver}</button>`
    : `<button type="submit">${labels.submit}</button>`;
}

function form(
  { language, username = '', notice }: PageState,
  parameters: Record<string, string>,
): string {
  const labels = LABELS[language];
  const links = LANGUAGES.map((one) => {
    const current = one === language ? ' aria-current="true"' : '';
    return `<a lang="${one}" href="${pageAddress(parameters, one)}"${current}>${LABELS[one].language}</a>`;
  });
  return `<form method="post" action="${pageAddress(parameters, language)}">
${noticeOf(labels, notice)}
<div><label for="username">${labels.username}</label>
<input id="username" name="username" value="${escaped(username)}" autocomplete="username"
 autocapitalize="none" autocorrect="off" spellcheck="false" enterkeyhint="next" maxlength="200"
 required${username ? '' : ' autofocus'}></div>
<div><label for="password">${labels.password}</label>
<input id="password" name="password" type="password" autocomplete="current-password"
 enterkeyhint="go" maxlength="200" required${username ? ' autofocus' : ''}></div>
${submitButton(labels, notice)}
<p class="help">${labels.forgotten}</p>
</form>
<nav>${links.join('')}</nav>`;
}

export function signInPage(state: PageState): string {
  const { language, parameters, notice } = state;
  const labels = LABELS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#062c49">
<link rel="icon" href="data:,">
<title>${labels.title} · ${labels.product}</title>
<style>${STYLE}</style>
</head>
<body><main>
<header><small>${labels.product}</small><h1>${labels.title}</h1><p>${labels.intro}</p></header>
${parameters ? form(state, parameters) : noticeOf(labels, notice)}
</main></body>
</html>`;
}
