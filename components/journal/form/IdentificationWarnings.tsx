import { useTranslation } from 'react-i18next';

import { DangerWarning } from '@/components/identify/DangerWarning';
import { Banner } from '@/components/ui';
import { useIdentificationWarning } from '@/hooks/identify/useIdentificationWarning';

/** An entry stores only the top candidate, which can look harmless when another one was not. */
export function IdentificationWarnings({ identificationId }: { identificationId: string }) {
  const { t } = useTranslation('entry');
  const warning = useIdentificationWarning(identificationId);
  return (
    <>
      {warning?.danger && <DangerWarning dangerousTaxa={warning.dangerousTaxa} />}
      <Banner tone="warning" message={t('species.aiWarning')} />
    </>
  );
}
