import { createCompletion, startVisionStub } from '@/test/support/vision';

import { getVisionConfig, requestModelAnswer } from '../visionModel';

const PHOTOS = [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5, 6)];
const [VALID_CHOICE] = createCompletion({ 'Boletus edulis': 0.8 }).choices;

let stub;
beforeEach(async () => {
  stub = await startVisionStub();
});
afterEach(() => stub.close());

test('posts each photo as a data URI to /chat/completions', async () => {
  await requestModelAnswer(getVisionConfig(stub.settings), PHOTOS);
  const [{ url, body }] = stub.requests;
  expect(url).toBe('/v1/chat/completions');
  expect(body.messages[0].content.slice(1).map((part) => part.image_url)).toEqual([
    { url: 'data:image/jpeg;base64,AQID' },
    { url: 'data:image/jpeg;base64,BAUG' },
  ]);
});

test('sends only the parameters that every server accepts', async () => {
  await requestModelAnswer(getVisionConfig(stub.settings), PHOTOS);
  expect(Object.keys(stub.requests[0].body)).toEqual(['model', 'messages', 'response_format']);
});

test.each([
  ['secret\n', 'Bearer secret'],
  [undefined, undefined],
])('VISION_KEY=%j gives the Authorization header %j', async (VISION_KEY, expectedHeader) => {
  await requestModelAnswer(getVisionConfig({ ...stub.settings, VISION_KEY }), PHOTOS);
  expect(stub.requests[0].headers.authorization).toBe(expectedHeader);
});

test.each(['VISION_URL', 'VISION_MODEL'])('names the missing setting %s', (name) => {
  expect(() => getVisionConfig({ ...stub.settings, [name]: '' })).toThrow(name);
});

test.each([
  ['an HTML page', '<html>Gateway</html>'],
  ['no choices', { choices: [] }],
  ['a refusal', { choices: [{ message: { content: null, refusal: 'No.' } }] }],
  ['empty content', { choices: [{ message: { content: '' } }] }],
  ['a filtered answer', { choices: [{ ...VALID_CHOICE, finish_reason: 'content_filter' }] }],
])('rejects a response with %s', async (_description, body) => {
  stub.getResponse = () => ({ body });
  await expect(requestModelAnswer(getVisionConfig(stub.settings), PHOTOS)).rejects.toThrow(
    'empty, refused or malformed',
  );
});

test('reports an HTTP error without its body', async () => {
  stub.getResponse = () => ({ status: 401, body: 'Incorrect API key: secret' });
  await expect(requestModelAnswer(getVisionConfig(stub.settings), PHOTOS)).rejects.toThrow(
    /^Vision model returned HTTP 401$/,
  );
});

test('aborts a request that exceeds timeoutMs', async () => {
  stub.getResponse = () => new Promise(() => {});
  const config = { ...getVisionConfig(stub.settings), timeoutMs: 200 };
  await expect(requestModelAnswer(config, PHOTOS)).rejects.toMatchObject({
    code: 'deadline-exceeded',
  });
});
