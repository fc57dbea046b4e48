import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GuestDataBanner } from '@/components/saved/GuestDataBanner';
import { AppText, Banner, Screen } from '@/components/ui';
import { getOutlineRings } from '@/domain/forests/outline';
import { useFieldForest } from '@/hooks/field/useFieldForest';
import { usePositionWatch } from '@/hooks/field/usePositionWatch';
import { useCarMark } from '@/stores/carMarkStore';

import { CarCard } from './CarCard';
import { FieldActions } from './FieldActions';
import { FieldMap } from './FieldMap';
import { FixStatus } from './FixStatus';
import { NearestFinds } from './NearestFinds';

/** Also opens for an unknown forest, so that the way back never depends on a cache. */
export function FieldScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('field');
  const { forest, forestLabel, finds, isMissing } = useFieldForest(id);
  const carMark = useCarMark();
  const watch = usePositionWatch();
  const { fix } = watch;

  return (
    <Screen
      title={t('title')}
      subtitle={forestLabel}
      footer={<FieldActions forestId={id} forestLabel={forestLabel} watch={watch} />}
    >
      <FixStatus watch={watch} />
      {carMark ? <CarCard carMark={carMark} fix={fix} /> : <GuestDataBanner />}
      {isMissing && <Banner tone="neutral" message={t('missingOutline')} />}
      <FieldMap
        rings={forest ? getOutlineRings(forest.outline) : []}
        finds={finds}
        car={carMark?.coordinates ?? null}
        fix={fix}
        isFixStale={watch.quality === 'stale'}
      />
      {fix && finds.length > 0 && <NearestFinds finds={finds} position={fix.coordinates} />}
      <AppText variant="caption">{t('privacy')}</AppText>
    </Screen>
  );
}
