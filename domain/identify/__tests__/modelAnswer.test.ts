import { parseModelAnswer } from '../modelAnswer';

const CANDIDATE = { latinName: 'Boletus edulis', confidence: 0.7, poisonous: false };
const ANSWER = { isFungus: true, candidates: [CANDIDATE] };
const ANSWER_JSON = JSON.stringify(ANSWER);

function serializeCandidates(candidates) {
  return JSON.stringify({ isFungus: true, candidates });
}

test.each([
  ['plain JSON', ANSWER_JSON],
  ['a Markdown fence with CRLF', `\`\`\`json\r\n${ANSWER_JSON}\r\n\`\`\``],
  ['surrounding prose', `Here you are: ${ANSWER_JSON} Enjoy!`],
  ['a reasoning block', `<think>Use {isFungus}.</think>${ANSWER_JSON}`],
  ['an extra prose field', serializeCandidates([{ ...CANDIDATE, notes: 'Safe to eat' }])],
  ['a quoted number', serializeCandidates([{ ...CANDIDATE, confidence: '0.7' }])],
  ['a percentage', serializeCandidates([{ ...CANDIDATE, confidence: 70 }])],
  ['a percent sign', serializeCandidates([{ ...CANDIDATE, confidence: '70 %' }])],
  ['snake-case fields', ANSWER_JSON.replace('isF', 'is_f').replace('latinN', 'latin_n')],
  ['a null flag', serializeCandidates([{ ...CANDIDATE, poisonous: null }])],
  ['a negated poison word', serializeCandidates([{ ...CANDIDATE, edibility: 'non-toxic' }])],
  ['no poisonous flag', serializeCandidates([{ ...CANDIDATE, poisonous: undefined }])],
])('parses an answer with %s', (_description, content) => {
  expect(parseModelAnswer(content)).toMatchObject(ANSWER);
});

test('reads 1 as one percent when another confidence is a percentage', () => {
  const content = serializeCandidates([70, 1].map((confidence) => ({ ...CANDIDATE, confidence })));
  expect(parseModelAnswer(content).candidates[1].confidence).toBe(0.01);
});

test('accepts an answer without candidates when it sees no fungus', () => {
  expect(parseModelAnswer('{"isFungus":false}')).toMatchObject({ isFungus: false, candidates: [] });
});

test.each([
  { poisonous: true },
  { poisonous: 'yes' },
  { poisonous: 'unknown' },
  { isToxic: true },
  { edibility: 'deadly' },
  { latinName: 'Unknown toxic mushroom' },
])('reads %j as the poisonous flag', (fields) => {
  const content = serializeCandidates([{ ...CANDIDATE, ...fields }]);
  expect(parseModelAnswer(content).candidates[0].poisonous).toBe(true);
});

test.each([
  ['empty content', ''],
  ['an empty object', '{}'],
  ['a refusal', 'I cannot identify mushrooms.'],
  ['truncated JSON', ANSWER_JSON.slice(0, -2)],
  ['one invalid candidate', serializeCandidates([CANDIDATE, { name: 'Amanita virosa' }])],
  ['a fungus without candidates', serializeCandidates([])],
  ['a confidence of unclear scale', serializeCandidates([{ ...CANDIDATE, confidence: 7 }])],
  ['a confidence above 100', serializeCandidates([{ ...CANDIDATE, confidence: 101 }])],
  ['a confidence in words', serializeCandidates([{ ...CANDIDATE, confidence: 'high' }])],
  ['50,001 characters', ANSWER_JSON.padEnd(50_001)],
  ['101 candidates', serializeCandidates(Array(101).fill(CANDIDATE))],
  ['a 501-character name', serializeCandidates([{ ...CANDIDATE, latinName: 'a'.repeat(501) }])],
])('returns null for %s', (_description, content) => {
  expect(parseModelAnswer(content)).toBeNull();
});
