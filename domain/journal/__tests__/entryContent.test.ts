import { createEntryFields } from '@/test/support/entryFactory';

import { pickEntryContent } from '../entryContent';

test.each(['speciesText', 'forestName', 'notes'])(
  'a lone surrogate is removed from %s',
  (field) => {
    const fields = createEntryFields({ [field]: 'Oak 🍄🍄'.slice(0, -1) });
    expect(pickEntryContent({ ...fields, photoPaths: [] })[field]).toBe('Oak 🍄');
  },
);
