import { randomUUID } from 'node:crypto';

export function createEntryFields(overrides = {}) {
  return {
    speciesId: 'boletus-edulis',
    speciesText: 'Penny bun',
    foundAt: '2026-10-03T08:30:00.000Z',
    utcOffsetMinutes: 120,
    lat: 49.71234,
    lon: 11.24567,
    forestId: 'way-1001',
    forestName: 'Buchenschlag',
    quantity: 3,
    notes: 'Under spruce, beside the path.',
    identificationId: null,
    ...overrides,
  };
}

export function createEntryInput(overrides = {}) {
  return { ...createEntryFields(), id: randomUUID(), photos: [], ...overrides };
}

export function createRevision(contentOverrides = {}) {
  return {
    id: randomUUID(),
    revisionId: randomUUID(),
    updatedAtMs: Date.parse('2026-10-03T09:00:00Z'),
    content: { ...createEntryFields(), photoPaths: [], ...contentOverrides },
  };
}
