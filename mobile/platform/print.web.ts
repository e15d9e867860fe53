import { Asset } from 'expo-asset';
import { shareFile } from './shareFile';

const FAMILY = 'PrintedText';
const FACES = [
  { weight: '400', file: require('@/assets/fonts/NotoSansEthiopic-Regular.ttf') },
  { weight: '700', file: require('@/assets/fonts/NotoSansEthiopic-Bold.ttf') },
];

/** Prints from a hidden frame, in the app's typeface, since a computer may have no Ge'ez font. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  const page = frame.contentWindow!;
  for (const { weight, file } of FACES) {
    const face = new FontFace(FAMILY, `url("${Asset.fromModule(file).uri}")`, { weight });
    page.document.fonts.add(await face.load());
  }
  page.document.body.style.fontFamily = `${FAMILY}, sans-serif`;
  page.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  page.print();
}

/** A browser cannot make a PDF, so it downloads the page itself. */
export function shareHtml(html: string, name: string): Promise<void> {
  return shareFile({ name: `${name}.html`, mimeType: 'text/html', content: html });
}
