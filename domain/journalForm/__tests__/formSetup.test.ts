import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { createEntryFields } from '@/test/support/entryFactory';

import { createDraft, rebaseValues } from '../drafts';
import { createFormSetup } from '../formSetup';
import { convertToFormValues, createEmptyValues } from '../formValues';

const CURRENT_TIME_MS = Date.parse('2026-10-07T09:00:00Z');
const EMPTY_VALUES = createEmptyValues(moment(CURRENT_TIME_MS));
const ENTRY = { ...createEntryFields(), id: randomUUID(), photoPaths: [] };
const ENTRY_VALUES = convertToFormValues(ENTRY);
const NEW_DRAFT = createNewDraft({ notes: 'Unfinished' });
const EDIT_DRAFT = createDraft(ENTRY.id, { ...ENTRY_VALUES, notes: 'Edited' }, ENTRY_VALUES);

function createNewDraft(overrides) {
  return createDraft(randomUUID(), { ...EMPTY_VALUES, ...overrides }, EMPTY_VALUES);
}

function openForm(routeId, prefill = {}, { entries = [ENTRY], drafts = [] } = {}) {
  return createFormSetup(routeId, prefill, {
    userId: 'anna',
    entries,
    drafts,
    currentTimeMs: CURRENT_TIME_MS,
    createUuid: randomUUID,
  });
}

describe('drafts', () => {
  test('an automatic location alone makes no draft', () => {
    expect(createNewDraft({ location: { lat: 49, lon: 11, isAutomatic: true } })).toBeNull();
  });

  test('a new form resumes the latest draft that is not an edit', () => {
    expect(openForm('new', {}, { drafts: [EDIT_DRAFT, NEW_DRAFT] }).entryId).toBe(
      NEW_DRAFT.entryId,
    );
  });

  test('a prefilled form does not take over an existing draft', () => {
    const setup = openForm('new', { speciesText: 'Boletus' }, { drafts: [NEW_DRAFT] });
    expect(setup.entryId).not.toBe(NEW_DRAFT.entryId);
  });

  test("a restored edit keeps another device's change to a different field", () => {
    const context = { entries: [{ ...ENTRY, quantity: 40 }], drafts: [EDIT_DRAFT] };
    expect(openForm(ENTRY.id, {}, context).initialValues).toMatchObject({
      notes: 'Edited',
      quantity: '40',
    });
  });

  test('an edit of an entry that another device deleted opens as a complete new find', () => {
    const setup = openForm(ENTRY.id, {}, { entries: [], drafts: [EDIT_DRAFT] });
    expect(setup).toMatchObject({ isNewEntry: true, initialValues: EDIT_DRAFT.values });
  });

  test('a save keeps a photo that was synced while the form was open', () => {
    const latestEntry = { ...ENTRY, photoPaths: ['journal/entry/photo.jpg'] };
    expect(rebaseValues(EDIT_DRAFT.values, ENTRY_VALUES, latestEntry)).toMatchObject({
      notes: 'Edited',
      photos: [{ path: 'journal/entry/photo.jpg' }],
    });
  });

  test('a save that replaces a photo keeps one that was synced while the form was open', () => {
    const baseValues = convertToFormValues({ ...ENTRY, photoPaths: ['removed.jpg'] });
    const values = { ...baseValues, photos: [{ kind: 'file', key: 'added.jpg' }] };
    const latestEntry = { ...ENTRY, photoPaths: ['removed.jpg', 'synced.jpg'] };
    expect(rebaseValues(values, baseValues, latestEntry).photos).toEqual([
      { kind: 'file', key: 'added.jpg' },
      { kind: 'saved', path: 'synced.jpg' },
    ]);
  });

  test('an id with neither an entry nor a draft opens no form', () => {
    expect(openForm(randomUUID())).toBeNull();
  });
});

describe('prefill', () => {
  test('changes only the species and the identification of a saved entry', () => {
    const prefill = {
      speciesText: 'Imleria badia',
      identificationId: 'analysis',
      lat: '1',
      lon: '2',
    };
    expect(openForm(ENTRY.id, prefill).initialValues).toEqual({
      ...ENTRY_VALUES,
      species: { id: null, text: 'Imleria badia', isUnidentified: false },
      identificationId: 'analysis',
    });
  });

  test('an analysis without a match keeps the saved species', () => {
    const prefill = { unidentified: 'true', identificationId: 'analysis' };
    expect(openForm(ENTRY.id, prefill).initialValues.species).toEqual(ENTRY_VALUES.species);
  });

  test("reopening an identification keeps the user's correction", () => {
    const draft = createNewDraft({ species: ENTRY_VALUES.species, identificationId: 'analysis' });
    const prefill = {
      newEntryId: draft.entryId,
      speciesText: 'Imleria badia',
      identificationId: 'analysis',
    };
    expect(openForm('new', prefill, { drafts: [draft] }).initialValues.species).toEqual(
      ENTRY_VALUES.species,
    );
  });

  test('adds only the photos that the draft has not copied', () => {
    const draft = createNewDraft({ photos: [{ kind: 'file', key: 'accounts/anna/copy/cap.jpg' }] });
    const prefill = {
      newEntryId: draft.entryId,
      photoKeys: 'accounts/anna/cap.jpg,accounts/anna/stem.jpg',
    };
    const { photos } = openForm('new', prefill, { drafts: [draft] }).initialValues;
    expect(photos.map(({ key }) => key)).toEqual([
      'accounts/anna/copy/cap.jpg',
      'accounts/anna/stem.jpg',
    ]);
  });

  test.each([
    { photoKeys: 'accounts/ben/cap.jpg' },
    { photoKeys: 'accounts/anna/../ben/cap.jpg' },
    { lat: '', lon: '' },
    { lat: '91', lon: '11' },
    { lat: '49' },
    { foundAt: '0000-00-00' },
    { foundAt: '2030-01-01T00:00:00Z' },
  ])('ignores %j', (prefill) => {
    expect(openForm('new', prefill).initialValues).toEqual(EMPTY_VALUES);
  });
});

describe('automatic location', () => {
  test('is requested for a find made now', () => {
    expect(openForm('new').shouldLocate).toBe(true);
  });

  test.each([
    [
      'a saved entry without a location',
      ENTRY.id,
      {},
      { entries: [{ ...ENTRY, lat: null, lon: null }] },
    ],
    ['a restored draft', 'new', {}, { drafts: [NEW_DRAFT] }],
    ['a prefilled location', 'new', { lat: '49', lon: '11' }, {}],
    ["yesterday's photos", 'new', { foundAt: '2026-10-06T09:00:00Z' }, {}],
  ])('is not requested for %s', (_description, routeId, prefill, context) => {
    expect(openForm(routeId, prefill, context).shouldLocate).toBe(false);
  });
});
