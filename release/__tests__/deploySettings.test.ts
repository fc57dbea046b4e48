import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadDeploySettings } from '../deploy/deploySettings';

const SETTINGS = {
  WEATHER_URL: 'https://weather.invalid',
  VISION_URL: 'https://vision.invalid/v1',
  VISION_MODEL: 'model',
};
const LINES = Object.entries(SETTINGS).map(([name, value]) => `${name}=${value}`);

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'afterrain-deploy-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function loadProjectFile(text) {
  writeFileSync(join(directory, '.env.demo-store'), text);
  return loadDeploySettings(directory, 'demo-store');
}

test('names every missing setting and the file that should hold them', () => {
  expect(() => loadDeploySettings(directory, 'demo-store')).toThrow(
    /Missing settings: WEATHER_URL, VISION_URL, VISION_MODEL\..*\.env\.demo-store/,
  );
});

test('accepts services that need no key', () => {
  expect(loadProjectFile(LINES.join('\n'))).toEqual(SETTINGS);
});

test('reads a file with a byte order mark and CRLF line endings', () => {
  expect(loadProjectFile(`\uFEFF${LINES.join('\r\n')}\r\n`)).toEqual(SETTINGS);
});

test('names the settings that a copy of .env.example leaves blank', () => {
  expect(() => loadProjectFile(readFileSync('release/functions/.env.example', 'utf8'))).toThrow(
    'Missing settings: WEATHER_URL, VISION_URL, VISION_MODEL.',
  );
});

test("lets the project's file override .env", () => {
  writeFileSync(join(directory, '.env'), LINES.join('\n'));

  expect(loadProjectFile('VISION_MODEL=larger')).toEqual({ ...SETTINGS, VISION_MODEL: 'larger' });
});

test.each([
  ['WEATHER_URL=weather.invalid', 'WEATHER_URL must be an http(s) URL'],
  ['PHOTO_QUOTA=many', 'PHOTO_QUOTA must be a number'],
  ['WEATHER_SIGNED_IN_SHARE=40', 'WEATHER_SIGNED_IN_SHARE must be <= 1'],
  ['VISION_KEY=plaintext', 'firebase functions:secrets:set VISION_KEY'],
  ['SECRET_SETTINGS=VISON_KEY', 'SECRET_SETTINGS may list only'],
])('refuses %s', (line, expectedMessage) => {
  expect(() => loadProjectFile([...LINES, line].join('\n'))).toThrow(expectedMessage);
});
