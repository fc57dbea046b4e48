import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getVisionConfig } from '@/functions/identify/visionModel';
import { createSpecies } from '@/test/support/speciesFactory';
import { createCompletion, createScenarioPhoto, startVisionStub } from '@/test/support/vision';

import { evaluateModel } from '../evaluateModel';
import { formatEvaluationReport } from '../evaluationReport';
import { listLabelledPhotos } from '../labelledPhotos';

const CEP = createSpecies({ latinName: 'Boletus edulis', synonyms: ['Boletus bulbosus'] });

let stub;
let directory;
beforeEach(async () => {
  stub = await startVisionStub();
  directory = mkdtempSync(path.join(tmpdir(), 'afterrain-evaluate-'));
});
afterEach(() => {
  stub.close();
  rmSync(directory, { recursive: true });
});

async function evaluateFiles(fileNames) {
  const photo = await createScenarioPhoto('cep');
  for (const fileName of fileNames) writeFileSync(path.join(directory, fileName), photo);
  const photos = listLabelledPhotos(directory);
  return evaluateModel(getVisionConfig(stub.settings), [CEP], photos, () => {});
}

test('reports top-1, top-3, warnings and failures', async () => {
  const responses = [
    { body: createCompletion({ 'Boletus edulis': 0.6, 'Amanita virosa': 0.3 }) },
    { body: createCompletion({ 'Boletus edulis': 0.9 }) },
    { body: createCompletion({ 'Boletus edulis': 0.9 }) },
    { status: 503, body: '' },
  ];
  stub.getResponse = () => responses.shift();
  const evaluations = await evaluateFiles([
    'Amanita_virosa (1).JPG',
    'amanita-virosa-2.jpg',
    'boletus-bulbosus-1.jpg',
    'boletus-edulis-1.jpg',
    'credits.json',
  ]);
  expect(formatEvaluationReport(evaluations).split('\n')).toEqual([
    'Top-1: 25.0% (1/4)',
    'Top-3: 50.0% (2/4)',
    'Poisonous specimens with the red warning: 50.0% (1/2)',
    'Other specimens with the red warning: 0.0% (0/2)',
    'Failed requests: 25.0% (1/4)',
  ]);
});

test('rejects an unlabelled photo before any request', async () => {
  await expect(evaluateFiles(['boletus-edulis.jpg', 'img_0001.jpg'])).rejects.toThrow('img_0001');
  expect(stub.requests).toHaveLength(0);
});

test('stops when the first five requests fail', async () => {
  stub.getResponse = () => ({ status: 401, body: '' });
  const fileNames = Array.from({ length: 8 }, (_, index) => `boletus-edulis-${index}.jpg`);
  await expect(evaluateFiles(fileNames)).rejects.toThrow('VISION_KEY');
  expect(stub.requests).toHaveLength(5);
});
