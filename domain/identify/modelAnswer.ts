import { array, boolean, number, object, string } from 'yup';

import type { ModelAnswer } from './types';

const MAX_CONTENT_LENGTH = 50_000;
const MAX_MODEL_CANDIDATES = 100;
const MAX_NAME_LENGTH = 500;
/** A top confidence above 1 and below this value has no clear scale: 7 could mean 7 of 10. */
const MIN_TOP_PERCENTAGE = 11;

const JSON_ESCAPE_PATTERN = /\\(u[0-9a-fA-F]{4}|[nrt])/g;
const POISON_WORD_PATTERN = /(?<!non[- ]?|not |un)(poison|toxic|deadly|gift)/i;
const NEGATIVE_VALUE_PATTERN = /^(false|null|0|no|none|non-?toxic|)$/i;

function parsePercentage(parsedValue: number, originalValue: unknown): number {
  const isPercentage = typeof originalValue === 'string' && originalValue.endsWith('%');
  return isPercentage ? Number(originalValue.slice(0, -1)) / 100 : parsedValue;
}

const modelAnswerSchema = object({
  isFungus: boolean().required(),
  candidates: array(
    object({
      latinName: string().trim().required().max(MAX_NAME_LENGTH),
      confidence: number().transform(parsePercentage).required().min(0),
    })
      .camelCase()
      .required(),
  )
    .default([])
    .max(MAX_MODEL_CANDIDATES)
    // An empty list is how a model that is bound to the schema refuses.
    .when('isFungus', { is: true, then: (schema) => schema.min(1) }),
}).camelCase();

/** Removes a reasoning block, a Markdown fence and any prose around the JSON object. */
function extractJsonObject(content: string): string {
  const answer = content.split('</think>').pop() ?? '';
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** Accepts `poisonous: true`, and also `toxic: "yes"`, `edibility: "deadly"` and the like. */
function hasPoisonFlag(candidate: object): boolean {
  return Object.entries(candidate).some(([fieldName, value]) =>
    POISON_WORD_PATTERN.test(fieldName)
      ? !NEGATIVE_VALUE_PATTERN.test(String(value))
      : POISON_WORD_PATTERN.test(String(value)),
  );
}

/**
 * Returns null for empty, refused or malformed `content`. One invalid candidate invalidates the
 * whole answer, because skipping it could skip a poisonous name.
 */
export function parseModelAnswer(content: string): ModelAnswer | null {
  if (content.length > MAX_CONTENT_LENGTH) return null;
  try {
    const json: unknown = JSON.parse(extractJsonObject(content));
    const { isFungus, candidates } = modelAnswerSchema.validateSync(json);
    const maxConfidence = Math.max(...candidates.map(({ confidence }) => confidence));
    const confidenceScale = maxConfidence >= MIN_TOP_PERCENTAGE ? 100 : 1;
    if (maxConfidence > confidenceScale) return null;
    return {
      isFungus,
      candidates: candidates.map((candidate) => ({
        latinName: candidate.latinName,
        confidence: candidate.confidence / confidenceScale,
        poisonous: hasPoisonFlag(candidate),
      })),
      text: content.replace(JSON_ESCAPE_PATTERN, (sequence) => JSON.parse(`"${sequence}"`)),
    };
  } catch {
    return null;
  }
}
