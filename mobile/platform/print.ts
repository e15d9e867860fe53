import { printAsync } from 'expo-print';

/** Opens the system's print dialog. Android and iOS both have a Ge'ez font of their own. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
