import { watch } from 'chokidar';

import { SPECIES_DIRECTORY } from '@/scripts/content/compileCatalog';
import { LOCALES_DIRECTORY, writeGeneratedContent } from '@/scripts/content/writeGeneratedContent';

const DEBOUNCE_MS = 1000;

/** Regenerates content/generated now and after every change to the species or translations. */
export function watchContent(): void {
  const rebuildContent = () => writeGeneratedContent().forEach((problem) => console.warn(problem));
  rebuildContent();

  let timer: ReturnType<typeof setTimeout> | undefined;
  watch([SPECIES_DIRECTORY, LOCALES_DIRECTORY], { ignoreInitial: true }).on('all', () => {
    clearTimeout(timer);
    timer = setTimeout(rebuildContent, DEBOUNCE_MS);
  });
}
