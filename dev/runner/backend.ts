import { context as createBuildContext } from 'esbuild';

import {
  DEV_PORTS,
  FAKE_VISION_SETTINGS,
  FAKE_WEATHER_SETTINGS,
  LOOPBACK_HOST,
} from '@/dev/endpoints';
import { createFakeVisionServer } from '@/dev/vision/fakeVisionServer';
import { createFakeWeatherServer } from '@/dev/weather/fakeWeatherServer';
import { getFunctionsBuildOptions } from '@/release/bundles/functionsBuildOptions';

import { startEmulators } from './emulators';
import { listenOnLoopback } from './listen';
import { assertPortsFree, assertToolsInstalled } from './prerequisites';
import { seedSampleData } from './seed';
import { writeDevSettings } from './settingsFile';

interface BackendOptions {
  /** Host at which the app reaches the emulators. */
  host?: string;
  persistData?: boolean;
  seedData?: boolean;
  /** Rebuilds the functions when a source file changes. */
  watchSources?: boolean;
  functionsEntry?: string;
  /** Package directory that receives the functions bundle. */
  functionsDirectory?: string;
  weatherLatencyMs?: number;
}

export interface Backend {
  stop(): Promise<void>;
}

/** Starts the fake upstream servers and the emulators, and loads the sample data. */
export async function startBackend({
  host = LOOPBACK_HOST,
  persistData = false,
  seedData = true,
  watchSources = false,
  functionsEntry = 'dev/functions/index.ts',
  functionsDirectory = 'dev/functions',
  weatherLatencyMs,
}: BackendOptions = {}): Promise<Backend> {
  assertToolsInstalled();
  await assertPortsFree(Object.values(DEV_PORTS).filter((port) => port !== DEV_PORTS.app));
  const { clockOffsetMs, usesFakeWeather, usesFakeVision } = writeDevSettings(host);

  const cleanups: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  try {
    const settings: Record<string, string> = {};
    if (usesFakeWeather) {
      const clock = { getTime: () => Date.now() + clockOffsetMs };
      const server = createFakeWeatherServer({ clock, latencyMs: weatherLatencyMs });
      cleanups.push(await listenOnLoopback(server, DEV_PORTS.weather));
      Object.assign(settings, FAKE_WEATHER_SETTINGS);
    }
    if (usesFakeVision) {
      cleanups.push(await listenOnLoopback(createFakeVisionServer(), DEV_PORTS.vision));
      Object.assign(settings, FAKE_VISION_SETTINGS);
    }

    const build = await createBuildContext(
      getFunctionsBuildOptions(functionsEntry, functionsDirectory),
    );
    cleanups.push(() => build.dispose());
    await build.rebuild();
    if (watchSources) await build.watch();

    const bindHost = host === LOOPBACK_HOST ? host : '0.0.0.0';
    cleanups.push(await startEmulators({ bindHost, functionsDirectory, persistData, settings }));
    if (seedData) await seedSampleData(host);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
