import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { renderReportHtml, type ExpertReport } from '@/domain/identify/reportHtml';
import type { IdentificationResult } from '@/domain/identify/types';
import { useFormatter } from '@/hooks/useFormatter';

import { readPhotoFile, type Specimen } from './specimen';
import { useTaxonName } from './useTaxonName';

export function useExpertReport(specimen: Specimen, result: IdentificationResult) {
  const { t, i18n } = useTranslation(['identify', 'common']);
  const { photoFiles, shareReport } = useServices();
  const { formatFullDate, formatPercent } = useFormatter();
  const getTaxonName = useTaxonName();

  function listSections(): ExpertReport['sections'] {
    const candidateLines = result.candidates.map(
      (candidate) => `${getTaxonName(candidate)}: ${formatPercent(candidate.confidence * 100)}`,
    );
    const dangerLines = result.dangerousTaxa.map(getTaxonName);
    return [
      {
        heading: t('report.candidates'),
        lines: candidateLines.length > 0 ? candidateLines : [t('noMatch.title')],
      },
      ...(result.danger ? [{ heading: t('danger.title'), lines: dangerLines }] : []),
      { heading: t('report.caution'), lines: [t('common:neverEat')] },
    ];
  }

  async function shareExpertReport(): Promise<void> {
    const photos = await Promise.all(
      specimen.fileKeys.map((fileKey) => readPhotoFile(photoFiles, fileKey)),
    );
    const date = formatFullDate(moment.parseZone(specimen.foundAt));
    await shareReport(
      renderReportHtml({
        language: i18n.language,
        title: t('report.title'),
        dateText: t('report.date', { date }),
        photos,
        sections: listSections(),
      }),
    );
  }

  return useMutation({ mutationFn: shareExpertReport });
}
