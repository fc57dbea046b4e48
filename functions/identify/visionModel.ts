import { HttpsError } from 'firebase-functions/https';
import { array, object, string } from 'yup';

import { parseModelAnswer } from '@/domain/identify/modelAnswer';
import type { ModelAnswer } from '@/domain/identify/types';
import { SECOND_MS } from '@/domain/time/clock';
import type { Settings } from '@/functions/services';
import {
  getEndpointUrl,
  getOptionalSetting,
  getRequiredSetting,
} from '@/functions/shared/settings';

import { createChatRequest } from './chatRequest';

/** Longer than the app's 30 s timeout, so that a retry can collect a slow answer. */
export const MODEL_TIMEOUT_MS = 50 * SECOND_MS;
const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter'];

export interface VisionConfig {
  url: URL;
  model: string;
  apiKey: string | undefined;
  timeoutMs: number;
}

const completionSchema = object({
  choices: array(
    object({
      finish_reason: string().nullable().notOneOf(INCOMPLETE_FINISH_REASONS),
      message: object({ content: string().strict().required() }),
    }),
  )
    .required()
    .min(1),
});

export function getVisionConfig(settings: Settings): VisionConfig {
  return {
    url: getEndpointUrl(settings, 'VISION_URL', '/chat/completions'),
    model: getRequiredSetting(settings, 'VISION_MODEL'),
    apiKey: getOptionalSetting(settings, 'VISION_KEY'),
    timeoutMs: MODEL_TIMEOUT_MS,
  };
}

async function postChatRequest(config: VisionConfig, photos: Uint8Array[]) {
  const signal = AbortSignal.timeout(config.timeoutMs);
  try {
    const response = await fetch(config.url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(config.apiKey && { Authorization: `Bearer ${config.apiKey}` }),
      },
      body: JSON.stringify(createChatRequest(config.model, photos)),
      signal,
    });
    return { status: response.status, body: await response.text() };
  } catch {
    throw signal.aborted
      ? new HttpsError('deadline-exceeded', `Vision model exceeded timeoutMs=${config.timeoutMs}`)
      : new HttpsError('unavailable', 'Vision model at VISION_URL is unreachable');
  }
}

function parseCompletion(body: string): ModelAnswer | null {
  try {
    const completion = completionSchema.validateSync(JSON.parse(body));
    return parseModelAnswer(completion.choices[0].message.content);
  } catch {
    return null;
  }
}

/** Error messages omit the response body, which can echo a photo or the API key. */
export async function requestModelAnswer(
  config: VisionConfig,
  photos: Uint8Array[],
): Promise<ModelAnswer> {
  const { status, body } = await postChatRequest(config, photos);
  if (status !== 200) throw new HttpsError('unavailable', `Vision model returned HTTP ${status}`);
  const answer = parseCompletion(body);
  if (!answer) {
    throw new HttpsError('unavailable', 'Vision model answer is empty, refused or malformed');
  }
  return answer;
}
