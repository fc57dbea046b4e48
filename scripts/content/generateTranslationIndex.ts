import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Returns a module that imports every translation file and each language's moment locale. */
export function generateTranslationIndex(localesDirectory: string): string {
  const imports = ["import moment from 'moment';"];
  const languageEntries = readdirSync(localesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name: language }) => {
      if (language !== 'en') imports.push(`import 'moment/locale/${language}';`);
      const namespaceEntries = readdirSync(join(localesDirectory, language))
        .filter((fileName) => fileName.endsWith('.json'))
        .map((fileName) => {
          const namespace = basename(fileName, '.json');
          imports.push(
            `import ${language}_${namespace} from '../locales/${language}/${fileName}';`,
          );
          return `${namespace}: ${language}_${namespace}`;
        });
      return `  ${language}: { ${namespaceEntries.join(', ')} },`;
    });

  return [
    ...imports,
    // Importing a moment locale makes it the global default.
    "moment.locale('en');",
    'export const translations = {',
    ...languageEntries,
    '};\n',
  ].join('\n');
}
