import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { JournalEntry } from '@/domain/journal/types';
import { encodeCsv } from '@/domain/journalExport/csv';
import { encodeGpx } from '@/domain/journalExport/gpx';
import { hasLocation } from '@/domain/journalView/clusterFinds';
import { useCatalog } from '@/hooks/species/useCatalog';

const MIME_TYPES = { csv: 'text/csv', gpx: 'application/gpx+xml' };

/** A mutation that opens the share sheet with `entries` in the given format. */
export function useJournalExport(entries: JournalEntry[]) {
  const { t } = useTranslation('journal');
  const { shareFile, clock } = useServices();
  const { speciesById } = useCatalog();

  return useMutation({
    mutationFn: (format: keyof typeof MIME_TYPES) =>
      shareFile({
        fileName: `afterrain-journal-${moment(clock.getTime()).format('YYYY-MM-DD')}.${format}`,
        mimeType: MIME_TYPES[format],
        contents:
          format === 'csv'
            ? encodeCsv(entries, speciesById)
            : encodeGpx(entries.filter(hasLocation), t('unidentified')),
      }),
  });
}
