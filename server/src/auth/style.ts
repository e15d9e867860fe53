export const FONT_PATH = '/auth/ethiopic.woff2';

/** The font is fetched only by a browser that has no Ge'ez letters of its own. */
export const STYLE = `
@font-face { font-family: Ethiopic; font-display: swap;
  src: local('Noto Sans Ethiopic'), local('Kefa'), url(${FONT_PATH}) format('woff2');
  unicode-range: U+1200-139F, U+2D80-2DDF, U+AB00-AB2F; }
* { box-sizing: border-box; }
html { color-scheme: dark; background: #062c49; }
body { margin: 0; min-height: 100vh; padding: 24px 16px; color: #fff; overflow-wrap: anywhere;
  font: 1rem/1.5 Ethiopic, system-ui, sans-serif;
  background: radial-gradient(circle at 100% 20px, #14b8a61a 150px, #0000 151px),
    radial-gradient(circle at 0 92%, #3b82f61a 170px, #0000 171px); }
main { display: grid; gap: 16px; max-width: 440px; margin: 0 auto; }
h1, p { margin: 0; }
header { padding: 24px; border: 1px solid #ffffff1f; border-radius: 28px;
  background: radial-gradient(circle at 96% 0, #ffffff12 84px, #0000 85px), #0c6a807a; }
header small { color: #8cf0c7; font-size: .8125rem; font-weight: 700; letter-spacing: .06em;
  text-transform: uppercase; }
h1 { margin: 4px 0 6px; font-size: 1.5625rem; line-height: 1.36; font-weight: 800; }
header p, .help { color: #d5e3ec; }
form { display: grid; gap: 16px; padding: 16px; border: 1px solid #ffffff1f; border-radius: 22px;
  background: #ffffff14; }
label { display: block; margin-bottom: 6px; font-weight: 700; }
input, button { width: 100%; min-height: 52px; padding: 10px 14px; border-radius: 14px; font: inherit; }
input { border: 1px solid #ffffff73; background: #ffffff14; color: #fff; }
button { border: 0; background: #fff; color: #0c6a80; font-weight: 800; cursor: pointer; }
button:active, nav a:active { opacity: .75; }
:focus-visible { outline: 2px solid #8cf0c7; outline-offset: 2px; }
.notice { padding: 12px 16px; border-radius: 18px; background: #fef2f2; color: #991b1b; font-weight: 600; }
.help { font-size: .875rem; }
nav { display: grid; grid-template-columns: 1fr 1fr; gap: 10px; }
nav a { display: grid; place-items: center; min-height: 48px; padding: 0 10px; border-radius: 24px;
  background: #ffffff1a; color: #fff; font-weight: 600; text-decoration: none; }
nav a[aria-current] { background: #8cf0c7; color: #062c49; }
`;
