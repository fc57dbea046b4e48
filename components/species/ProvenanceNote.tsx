import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function ProvenanceNote() {
  const { t } = useTranslation('species');
  return <Banner tone="neutral" message={t('provenance')} />;
}
