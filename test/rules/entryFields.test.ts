import { randomUUID } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore';

import { findInvalidField } from '@/domain/journal/entryContent';
import * as limits from '@/domain/journal/limits';
import { createPhotoPath } from '@/domain/media/photoPath';
import { createRevision } from '@/test/support/entryFactory';

import {
  createEntryDocument,
  createRulesEnvironment,
  expectDenied,
  getEntryPath,
} from './rulesEnvironment';

let environment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.cleanUp());

function writeEntry(entry, entryId = entry.id) {
  return setDoc(doc(environment.owner, getEntryPath(entryId)), entry);
}

function expectAccepted(entry) {
  return expect(writeEntry(entry)).resolves.toBeUndefined();
}

function createPhotoFields(photoCount) {
  const id = randomUUID();
  const photoPaths = Array.from({ length: photoCount }, () =>
    createPhotoPath('journal', id, randomUUID()),
  );
  return { id, photoPaths };
}

function createTombstone(overrides = {}) {
  return createEntryDocument(overrides, { ...createRevision(), content: null });
}

test.each([
  ['a typical find', {}],
  ['an unidentified find', { speciesId: null, speciesText: '', ...createPhotoFields(1) }],
  ['a find without a location', { lat: null, lon: null, forestId: null, forestName: null }],
  ['whole-number coordinates', { lat: -90, lon: 180 }],
  ['quantity 0', { quantity: 0 }],
  ['notes of emoji at the limit', { notes: '🍄'.repeat(limits.MAX_NOTES_LENGTH / 2) }],
  [
    'every field at its limit',
    {
      ...createPhotoFields(limits.MAX_ENTRY_PHOTOS),
      speciesId: 's'.repeat(limits.MAX_ID_LENGTH),
      speciesText: 'ü'.repeat(limits.MAX_SPECIES_TEXT_LENGTH),
      forestId: 'f'.repeat(limits.MAX_ID_LENGTH),
      forestName: '森'.repeat(limits.MAX_FOREST_NAME_LENGTH),
      notes: 'ö'.repeat(limits.MAX_NOTES_LENGTH),
      identificationId: 'i'.repeat(limits.MAX_ID_LENGTH),
      quantity: limits.MAX_QUANTITY,
      utcOffsetMinutes: limits.MAX_UTC_OFFSET_MINUTES,
    },
  ],
])('the app and the rules accept %s', async (_description, overrides) => {
  const entry = createEntryDocument(overrides);
  expect(findInvalidField(entry)).toBeUndefined();
  await expectAccepted(entry);
});

test.each([
  ['speciesId', 'a number', 7],
  ['speciesId', 'too long', 's'.repeat(limits.MAX_ID_LENGTH + 1)],
  ['speciesText', 'null', null],
  ['speciesText', 'too long', 's'.repeat(limits.MAX_SPECIES_TEXT_LENGTH + 1)],
  ['foundAt', 'free text', 'yesterday'],
  ['foundAt', 'a number', 1_790_000_000_000],
  ['utcOffsetMinutes', 'a fraction', 5.5],
  ['utcOffsetMinutes', 'too large', limits.MAX_UTC_OFFSET_MINUTES + 1],
  ['lat', 'too large', 90.1],
  ['lat', 'NaN', NaN],
  ['lon', 'too small', -180.1],
  ['lon', 'null while lat is set', null],
  ['forestId', 'a map', {}],
  ['forestName', 'too long', 'f'.repeat(limits.MAX_FOREST_NAME_LENGTH + 1)],
  ['quantity', 'negative', -1],
  ['quantity', 'too large', limits.MAX_QUANTITY + 1],
  ['quantity', 'a fraction', 1.5],
  ['quantity', 'a string', '3'],
  ['notes', 'too long', 'n'.repeat(limits.MAX_NOTES_LENGTH + 1)],
  ['identificationId', 'a list', []],
  ['photoPaths', 'a string', 'photo'],
  ['photoPaths', 'a list of numbers', [1]],
  ['photoPaths', 'a relative path', ['../other-user/photo.jpg']],
])('the app and the rules refuse %s that is %s', async (field, _description, value) => {
  const entry = createEntryDocument({ [field]: value });
  expect(findInvalidField(entry)).toBe(field);
  await expectDenied(writeEntry(entry));
});

test.each([
  ['a forged userId', { userId: 'other-user' }],
  ['an id that is not a UUID', { id: 'entry-1' }],
  ['an unknown version', { version: 2 }],
  ['a syncedAt from the client', { syncedAt: new Date(0) }],
  ['an updatedAt that is not a timestamp', { updatedAt: 'now' }],
  ['a revisionId that is not a UUID', { revisionId: 'r'.repeat(5000) }],
  ['too many photos', createPhotoFields(limits.MAX_ENTRY_PHOTOS + 1)],
  ["another entry's photo", { photoPaths: createPhotoFields(1).photoPaths }],
  ['a role', { role: 'editor' }],
  ['a plan', { plan: 'paid' }],
  ['a quota', { quota: 1_000_000 }],
])('an entry with %s is refused', (_description, overrides) =>
  expectDenied(writeEntry(createEntryDocument(overrides))),
);

test('an id that differs from the document id is refused', () =>
  expectDenied(writeEntry(createEntryDocument(), randomUUID())));

test.each(Object.keys(createEntryDocument()))(
  'an unknown field in place of %s is refused',
  (field) => {
    const entry = createEntryDocument();
    const { [field]: value, ...otherFields } = entry;
    return expectDenied(writeEntry({ ...otherFields, role: value }, entry.id));
  },
);

test('a tombstone is accepted', () => expectAccepted(createTombstone()));

test('a tombstone with content is refused', () =>
  expectDenied(writeEntry(createTombstone({ lat: 49.7, lon: 11.2 }))));

describe('an update', () => {
  async function createUpdate(overrides = {}) {
    const entry = createEntryDocument();
    await writeEntry(entry);
    return { ...entry, revisionId: randomUUID(), parentRevisionId: entry.revisionId, ...overrides };
  }

  test('based on the stored revision is accepted', async () =>
    expectAccepted(await createUpdate()));

  test.each([
    ['another parent revision', { parentRevisionId: randomUUID() }],
    ['no parent revision', { parentRevisionId: null }],
    ['a forged userId', { userId: 'other-user' }],
    ['an invalid field', { quantity: -1 }],
  ])('with %s is refused', async (_description, overrides) =>
    expectDenied(writeEntry(await createUpdate(overrides))),
  );
});
