import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export function SpeciesNotFound() {
  const { t } = useTranslation('species');
  return <NotFoundScreen title={t('notFound.title')} message={t('notFound.message')} />;
}
