import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Shares `html` as one PDF, because the share sheet accepts only a single file. */
export async function shareReport(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
