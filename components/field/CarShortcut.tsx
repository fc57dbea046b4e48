import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccentRow, AppText, Chevron, Column, Icon } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useCarMark } from '@/stores/carMarkStore';

/** Renders only while a car is marked. It opens the way back even if the forest was never saved. */
export function CarShortcut() {
  const { t } = useTranslation('field');
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const carMark = useCarMark();
  if (!carMark) return null;
  return (
    <AccentRow
      accentColor={colors.primary}
      onPress={() => router.navigate({ pathname: '/field/[id]', params: { id: carMark.forestId } })}
    >
      <Icon name="car" size={28} color={colors.primary} />
      <Column fill>
        <AppText variant="heading">{t('car.title')}</AppText>
        <AppText variant="caption">
          {t('car.markedAt', { time: formatTimestamp(carMark.timeMs, currentTimeMs) })}
        </AppText>
      </Column>
      <Chevron />
    </AccentRow>
  );
}
