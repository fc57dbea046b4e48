import { createServer } from 'node:http';

import { LOOPBACK_HOST } from '@/dev/endpoints';
import { listenOnLoopback } from '@/dev/runner/listen';
import { createPhotoCredit } from '@/test/support/speciesFactory';

import { createMediaWikiPhotoSource } from '../mediaWikiPhotoSource';

let origin;
let requests;
let errorStatuses;
let sleep;
let stopServer;

const server = createServer((request, response) => {
  const url = new URL(request.url, origin);
  requests.push({ url, userAgent: request.headers['user-agent'] });
  if (errorStatuses.length > 0) {
    response.writeHead(errorStatuses.shift(), { 'Retry-After': '7' }).end();
  } else if (url.pathname === '/w/api.php') {
    const isMissing = url.searchParams.get('titles') === 'File:Missing.jpg';
    const page = isMissing
      ? { missing: true }
      : { imageinfo: [{ thumburl: `${origin}/thumb.jpg` }] };
    response.end(JSON.stringify({ query: { pages: [page] } }));
  } else {
    response.end('image bytes');
  }
});

beforeAll(async () => {
  stopServer = await listenOnLoopback(server, 0);
  origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
});
beforeEach(() => {
  requests = [];
  errorStatuses = [];
  sleep = jest.fn();
});
afterAll(() => stopServer());

function downloadPhoto(title = 'Cep.jpg') {
  const source = createMediaWikiPhotoSource({ contact: 'editor@example.org', sleep });
  return source.readPhoto(createPhotoCredit({ sourceUrl: `${origin}/wiki/File:${title}` }));
}

test('downloads the thumbnail that the API names', async () => {
  expect(Buffer.from(await downloadPhoto()).toString()).toBe('image bytes');
});

test('requests a standard thumbnail width', async () => {
  await downloadPhoto();
  expect(requests[0].url.searchParams.get('iiurlwidth')).toBe('1280');
});

test('keeps an encoded ampersand and accent in the title', async () => {
  await downloadPhoto('Pil%C3%A1t_%26_Dermek.jpg');
  expect(requests[0].url.searchParams.get('titles')).toBe('File:Pilát_&_Dermek.jpg');
});

test('every request names the contact in its User-Agent', async () => {
  await downloadPhoto();
  const expectedUserAgent = 'AfterrainPhotoBot/1.0 (editor@example.org)';
  expect(requests.map(({ userAgent }) => userAgent)).toEqual([
    expectedUserAgent,
    expectedUserAgent,
  ]);
});

test('waits a second before each request', async () => {
  await downloadPhoto();
  expect(sleep.mock.calls).toEqual([[1000], [1000]]);
});

test('waits for Retry-After when rate limited', async () => {
  errorStatuses = [429];
  await downloadPhoto();
  expect(sleep).toHaveBeenCalledWith(7000);
});

test('fails after three rate-limited attempts', async () => {
  errorStatuses = [429, 429, 429];
  await expect(downloadPhoto()).rejects.toThrow('HTTP 429');
});

test('names a file page that does not exist', async () => {
  await expect(downloadPhoto('Missing.jpg')).rejects.toThrow(/no image exists at .*Missing\.jpg/);
});
