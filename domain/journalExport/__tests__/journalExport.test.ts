import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parse } from 'papaparse';

import { createEntryFields } from '@/test/support/entryFactory';

import { encodeCsv } from '../csv';
import { encodeGpx } from '../gpx';

const COMPLEX_NOTES = 'Große "Röhrlinge", à côté; 3 < 5 & ]]> &amp; 🍄\n\nSecond paragraph';
const SPECIES_BY_ID = new Map([['boletus-edulis', { latinName: 'Boletus edulis' }]]);

function createEntry(overrides = {}) {
  return { ...createEntryFields(overrides), id: 'entry', photoPaths: [] };
}

describe('CSV', () => {
  function exportRow(overrides = {}) {
    return parse(encodeCsv([createEntry(overrides)], SPECIES_BY_ID), { header: true }).data[0];
  }

  test('writes every column, with the time where the find was made', () => {
    expect(
      exportRow({ foundAt: '2026-10-03T21:25:00.000Z', utcOffsetMinutes: -300, lon: -73.5 }),
    ).toEqual({
      date: '2026-10-03',
      time: '16:25',
      species: 'Penny bun',
      latin_name: 'Boletus edulis',
      quantity: '3',
      latitude: '49.71234',
      longitude: '-73.5',
      forest: 'Buchenschlag',
      notes: 'Under spruce, beside the path.',
      photo_count: '0',
      timestamp: '2026-10-03T16:25:00-05:00',
      id: 'entry',
    });
  });

  test('keeps quotes, accents and blank lines', () => {
    expect(exportRow({ notes: COMPLEX_NOTES }).notes).toBe(COMPLEX_NOTES);
  });

  test.each(['=1+1', '=1+1\nsecond line', ' =1+1', '+49 911', '-5 °C', '@home', '\t=1'])(
    'marks %j as text',
    (text) => {
      const row = exportRow({ notes: text, speciesText: text, forestName: text });
      expect([row.notes, row.species, row.forest]).toEqual(Array(3).fill(`'${text}`));
    },
  );

  test('leaves the coordinates of a find without a location empty', () => {
    expect(exportRow({ lat: null, lon: null })).toMatchObject({ latitude: '', longitude: '' });
  });

  test('starts with a byte order mark', () => {
    expect(encodeCsv([createEntry()], SPECIES_BY_ID)[0]).toBe('\uFEFF');
  });
});

describe('GPX', () => {
  function exportWaypoint(overrides = {}) {
    const xml = encodeGpx([createEntry(overrides)], 'Unidentified');
    expect(XMLValidator.validate(xml)).toBe(true);
    return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml).gpx.wpt;
  }

  test('writes a waypoint with its elements in schema order', () => {
    expect(Object.entries(exportWaypoint())).toEqual([
      ['time', '2026-10-03T08:30:00.000Z'],
      ['name', 'Penny bun'],
      ['cmt', 'Buchenschlag'],
      ['desc', 'Under spruce, beside the path.'],
      ['lat', '49.712340'],
      ['lon', '11.245670'],
    ]);
  });

  test('keeps quotes, accents, markup and blank lines', () => {
    expect(exportWaypoint({ notes: COMPLEX_NOTES }).desc).toBe(COMPLEX_NOTES);
  });

  test('replaces control characters that XML forbids', () => {
    expect(exportWaypoint({ notes: 'pasted\u000Btext' }).desc).toBe('pasted text');
  });

  test('writes a tiny coordinate without an exponent', () => {
    expect(exportWaypoint({ lat: 1e-7 }).lat).toBe('0.000000');
  });

  test('names an unidentified find', () => {
    expect(exportWaypoint({ speciesId: null, speciesText: '' }).name).toBe('Unidentified');
  });
});
