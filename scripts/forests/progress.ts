import { Presets, SingleBar } from 'cli-progress';

type ImportPhase = 'Reading' | 'Joining' | 'Writing';
export type ProgressListener = (phase: ImportPhase, completed: number, total: number) => void;

/** Draws one bar per phase on stderr, and nothing when stderr is not a terminal. */
export function createProgressBar(): { update: ProgressListener; stop(): void } {
  const bar = new SingleBar(
    { format: '{phase} {bar} {percentage}%', linewrap: true },
    Presets.shades_classic,
  );
  let currentPhase: ImportPhase | null = null;
  return {
    update(phase, completed, total) {
      if (phase !== currentPhase) {
        bar.stop();
        bar.start(total, 0, { phase });
        currentPhase = phase;
      }
      bar.update(completed);
    },
    stop: () => bar.stop(),
  };
}
