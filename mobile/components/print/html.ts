/** Whatever a user typed stays text. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export function element(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

export function table(rows: string[][]): string {
  const lines = rows.map(
    (cells) => `<tr>${cells.map((cell) => element('td', cell)).join('')}</tr>`,
  );
  return `<table>${lines.join('')}</table>`;
}

export function printedPage(
  title: string,
  language: string,
  style: string,
  body: string[],
): string {
  const head = `<meta charset="utf-8">${element('title', title)}<style>${style}</style>`;
  return `<!doctype html><html lang="${language}"><head>${head}</head><body>${body.join('')}</body></html>`;
}
