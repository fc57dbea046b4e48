import { array, boolean, number, object, string } from 'yup';

import type { ModelAnswer } from './types';

const MAX_MODEL_CANDIDATES = 100;
const MAX_NAME_LENGTH = 500;

const modelAnswerSchema = object({
  isFungus: boolean().required(),
  candidates: array(
    object({
      latinName: string().trim().required().max(MAX_NAME_LENGTH),
      confidence: number().required().min(0).max(1),
      poisonous: boolean().default(false),
    }).required(),
  )
    .required()
    .max(MAX_MODEL_CANDIDATES),
});

/** Removes a reasoning block, a Markdown fence and any prose around the JSON object. */
function extractJsonObject(content: string): string {
  const answer = content.split('</think>').pop() ?? '';
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/**
 * Returns null for empty, refused or malformed `content`. One invalid candidate invalidates the
 * whole answer, because skipping it could skip a poisonous name.
 */
export function parseModelAnswer(content: string): ModelAnswer | null {
  try {
    const json: unknown = JSON.parse(extractJsonObject(content));
    return modelAnswerSchema.validateSync(json, { stripUnknown: true });
  } catch {
    return null;
  }
}
