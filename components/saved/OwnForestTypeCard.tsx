import { useTranslation } from 'react-i18next';

import { AppText, Card, ChipGroup, FieldError } from '@/components/ui';
import { FOREST_TYPES, type ForestArea } from '@/domain/forests/types';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { setOwnForestType, useOwnForestTypes } from '@/stores/forestTypeStore';

export function OwnForestTypeCard({ mappedForest }: { mappedForest: ForestArea }) {
  const { t } = useTranslation(['saved', 'common']);
  const ownType = useOwnForestTypes()[mappedForest.id] ?? null;
  const { runAction, errorMessage } = useStorageAction();
  const isMapped = mappedForest.forestType !== null;

  return (
    <Card>
      <AppText variant="section">{t('ownType.title')}</AppText>
      <AppText variant="caption">
        {t(isMapped ? 'ownType.mappedHint' : 'ownType.unmappedHint')}
      </AppText>
      <ChipGroup
        compact
        label={t('ownType.title')}
        options={[
          ...FOREST_TYPES.map((value) => ({ value, label: t(`common:forestTypes.${value}`) })),
          { value: null, label: t(isMapped ? 'ownType.asMapped' : 'ownType.unknown') },
        ]}
        value={ownType}
        onChange={(forestType) => runAction(() => setOwnForestType(mappedForest.id, forestType))}
      />
      {errorMessage && <FieldError message={errorMessage} />}
    </Card>
  );
}
