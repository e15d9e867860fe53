import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from './shareFile';

/** Opens the system's print dialog. Android and iOS both have a Ge'ez font of their own. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Shares the page as a PDF. */
export async function shareHtml(html: string, name: string): Promise<void> {
  const pdf = new File((await printToFileAsync({ html })).uri);
  const content = await pdf.bytes();
  pdf.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}
