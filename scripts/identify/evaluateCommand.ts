import { Command } from 'commander';

import { bundledCatalog } from '@/content/catalog';
import { getVisionConfig } from '@/functions/identify/visionModel';
import { runCommand } from '@/scripts/shared/runCommand';

import { evaluateModel } from './evaluateModel';
import { formatEvaluationReport } from './evaluationReport';
import { listLabelledPhotos } from './labelledPhotos';

runCommand(
  new Command('identify:evaluate')
    .description('Measure the model in VISION_URL and VISION_MODEL, with one request per photo.')
    .argument('<directory>', 'photos named after their species, such as amanita-phalloides-1.jpg')
    .action(async (directory: string) => {
      const config = getVisionConfig(process.env);
      const photos = listLabelledPhotos(directory);
      const evaluations = await evaluateModel(
        config,
        bundledCatalog.species,
        photos,
        console.error,
      );
      console.log(`Model: ${config.model}\n${formatEvaluationReport(evaluations)}`);
    }),
);
