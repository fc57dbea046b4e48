import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const EXPORT_DIRECTORY = 'exports';

export interface SharedTextFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

/** The file stays until the next export or sign-out: on Android the receiver can read it later. */
export async function shareFile({ fileName, mimeType, contents }: SharedTextFile): Promise<void> {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  if (exportDirectory.exists) exportDirectory.delete();

  const file = new File(exportDirectory, fileName);
  file.create({ intermediates: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType });
}
