import type { Settings } from '../functions/services';

/** Throws one error that names every missing or blank setting, followed by `hint`. */
export function assertSettingsPresent(settings: Settings, names: string[], hint: string): void {
  const missingNames = names.filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. ${hint}`);
  }
}
