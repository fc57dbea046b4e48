import type { SharedTextFile } from '@/device/shareFile';

/** Browser replacement for the share sheet. */
export async function downloadFile({
  fileName,
  mimeType,
  contents,
}: SharedTextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
}
