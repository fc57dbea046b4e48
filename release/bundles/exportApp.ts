import { execFileSync } from 'node:child_process';

/** Writes the iOS and Android bundles, their source maps and their assets to `outputDirectory`. */
export function exportApp(outputDirectory: string, expoArguments: string[]): void {
  const cliArguments = ['export', '--output-dir', outputDirectory, '--source-maps'];
  // hermes-compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') cliArguments.push('--no-bytecode');
  execFileSync('expo', [...cliArguments, ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
