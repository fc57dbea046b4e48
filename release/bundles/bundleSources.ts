import { readFileSync } from 'node:fs';

/** Metro writes `/dev/x.ts`, relative to the project root; esbuild writes `../../../dev/x.ts`. */
const PATH_PREFIX_PATTERN = /^(\/|(\.\.\/)+)/;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|\/__tests__\//;
/** Every bundle holds this module, so its absence means that the path format has changed. */
const REFERENCE_MODULE = 'domain/time/clock.ts';

/** Throws if the source map at `sourceMapPath` lists a module from dev/, test/ or __tests__/. */
export function assertNoDevelopmentModules(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map((source) => source.replace(PATH_PREFIX_PATTERN, ''));
  if (!modulePaths.includes(REFERENCE_MODULE)) {
    throw new Error(`Cannot check ${sourceMapPath}: its sources do not list ${REFERENCE_MODULE}`);
  }
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentPaths.join(', ')}`);
  }
}
