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
  ['no poisonous flag', serializeCandidates([{ ...CANDIDATE, poisonous: undefined }])],
])('parses an answer with %s', (_description, content) => {
  expect(parseModelAnswer(content)).toEqual(ANSWER);
});

test.each([
  ['empty content', ''],
  ['an empty object', '{}'],
  ['a refusal', 'I cannot identify mushrooms.'],
  ['truncated JSON', ANSWER_JSON.slice(0, -2)],
  ['one invalid candidate', serializeCandidates([CANDIDATE, { name: 'Amanita virosa' }])],
  ['a percentage', serializeCandidates([{ ...CANDIDATE, confidence: 70 }])],
  ['101 candidates', serializeCandidates(Array(101).fill(CANDIDATE))],
  ['a 501-character name', serializeCandidates([{ ...CANDIDATE, latinName: 'a'.repeat(501) }])],
])('returns null for %s', (_description, content) => {
  expect(parseModelAnswer(content)).toBeNull();
});
