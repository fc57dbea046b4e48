import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';

import { JPEG_DATA_URI_PREFIX } from '@/domain/media/photoFormat';
import { computeHash } from '@/functions/shared/hash';

import { findNearestScenario } from './scenarios';

const REQUEST_COUNT_PATH = '/request-counts/';

interface ChatRequest {
  messages: { content: { image_url?: { url: string } }[] }[];
}

interface JsonResponse {
  status: number;
  body: object;
}

function extractPhotos(chatRequest: ChatRequest): Buffer[] {
  return chatRequest.messages
    .flatMap((message) => message.content)
    .flatMap((part) => part.image_url?.url ?? [])
    .filter((url) => url.startsWith(JPEG_DATA_URI_PREFIX))
    .map((url) => Buffer.from(url.slice(JPEG_DATA_URI_PREFIX.length), 'base64'));
}

async function computeMeanColor(photo: Buffer): Promise<number[]> {
  return [...(await sharp(photo).resize(1, 1, { fit: 'fill' }).raw().toBuffer())];
}

function createErrorResponse(status: number, message: string): JsonResponse {
  return { status, body: { error: { message } } };
}

/**
 * Serves `POST /chat/completions` with scripted answers, and `GET /request-counts/<sha256>` with
 * the number of requests that held the photo with that digest.
 */
export function createFakeVisionServer(): Server {
  const requestCounts = new Map<string, number>();

  function incrementRequestCount(photo: Buffer): number {
    const digest = computeHash(photo);
    const requestCount = (requestCounts.get(digest) ?? 0) + 1;
    requestCounts.set(digest, requestCount);
    return requestCount;
  }

  async function completeChat(chatRequest: ChatRequest): Promise<JsonResponse> {
    const photos = extractPhotos(chatRequest);
    const [requestCount] = photos.map(incrementRequestCount);
    const { content, failureCount = 0 } = findNearestScenario(await computeMeanColor(photos[0]));
    if (requestCount <= failureCount) return createErrorResponse(503, 'Model is overloaded');
    const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', content } };
    return { status: 200, body: { object: 'chat.completion', choices: [choice] } };
  }

  async function routeRequest(request: IncomingMessage): Promise<JsonResponse> {
    const path = request.url ?? '';
    if (path.startsWith(REQUEST_COUNT_PATH)) {
      const requestCount = requestCounts.get(path.slice(REQUEST_COUNT_PATH.length)) ?? 0;
      return { status: 200, body: { requestCount } };
    }
    if (request.method === 'POST' && path.endsWith('/chat/completions')) {
      return completeChat((await json(request)) as ChatRequest);
    }
    return createErrorResponse(404, 'Unknown path');
  }

  return createServer(async (request, response) => {
    const { status, body } = await routeRequest(request).catch(() =>
      createErrorResponse(400, 'messages must hold a JPEG image as a data URI'),
    );
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
}
