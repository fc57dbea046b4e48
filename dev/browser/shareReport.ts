/** A browser has no PDF printer or share sheet for files, so this downloads the HTML. */
export async function shareReport(html: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  link.download = 'report.html';
  link.click();
}
