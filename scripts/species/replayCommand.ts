import { join } from 'node:path';
import { Command, Option } from 'commander';

import { compileCatalog, SPECIES_DIRECTORY } from '@/scripts/content/compileCatalog';
import { runCommand } from '@/scripts/shared/runCommand';

import { createReplayReport } from './replayReport';
import { HEMISPHERES, type Hemisphere } from './replaySpecies';
import { readWeatherStations } from './replayWeather';

interface CommandOptions {
  records: string;
  hemisphere: Hemisphere;
}

function getDefaultWeatherDirectory(): string {
  if (!process.env.REAL_DATA) {
    throw new Error('weather-directory is required when REAL_DATA is not set');
  }
  return join(process.env.REAL_DATA, 'weather');
}

const command = new Command('species:replay')
  .description('Replay each searchable species over daily weather records in its own forest type.')
  .argument(
    '[weather-directory]',
    'one CSV file per station, with the columns date, precipMm, tempC and humidityPct (default: $REAL_DATA/weather)',
  )
  .option('--records <directory>', 'directory of the species records', SPECIES_DIRECTORY)
  .addOption(
    new Option('--hemisphere <name>', 'hemisphere of the stations')
      .choices(HEMISPHERES)
      .default('north'),
  )
  .action((weatherDirectory: string | undefined, options: CommandOptions) => {
    const stations = readWeatherStations(weatherDirectory ?? getDefaultWeatherDirectory());
    const { species } = compileCatalog(options.records);
    console.log('Favourable season days, in % (target: 25–50 where the climate suits the species)');
    console.table(createReplayReport(species, stations, options.hemisphere));
  });

runCommand(command);
