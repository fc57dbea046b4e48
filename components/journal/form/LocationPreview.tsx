import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapCard } from '@/components/map/MapCard';
import { AppText, Banner, Column, IconButton, Row } from '@/components/ui';
import { radii } from '@/constants/theme';
import { getOutlineRings } from '@/domain/forests/outline';
import type { ForestArea } from '@/domain/forests/types';
import { isRecentFind } from '@/domain/journalForm/formSetup';
import type { FormLocation } from '@/domain/journalForm/formValues';
import { useEntryField } from '@/hooks/journal/useEntryField';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const PREVIEW_RADIUS_KM = 0.4;

interface LocationPreviewProps {
  location: FormLocation;
  accuracyMeters: number | null;
  forests: ForestArea[];
  onRemove: () => void;
}

export function LocationPreview({
  location,
  accuracyMeters,
  forests,
  onRemove,
}: LocationPreviewProps) {
  const { t } = useTranslation(['entry', 'map']);
  const { colors } = useTheme();
  const { formatCoordinates, formatDistance } = useFormatter();
  const isRecent = isRecentFind(useEntryField('time').value, useCurrentTime());

  return (
    <Column gap="xs">
      <MapCard
        region={{ center: location, radiusKm: PREVIEW_RADIUS_KM }}
        accessibilityLabel={t('location.mapLabel')}
        polygons={forests.map(({ id, outline }) => ({
          id,
          rings: getOutlineRings(outline),
          color: colors.band.favourable,
        }))}
        markers={[
          {
            id: 'find',
            kind: 'pin',
            coordinates: location,
            color: colors.danger,
            accessibilityLabel: t('map:pin'),
          },
        ]}
        style={styles.map}
      />
      <Row>
        <Column fill>
          <AppText variant="label">{formatCoordinates(location)}</AppText>
          {accuracyMeters !== null && (
            <AppText variant="caption">
              {t('location.accuracy', {
                distance: formatDistance(Math.max(accuracyMeters, 10) / 1000),
              })}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="close-circle-outline"
          color={colors.textSecondary}
          label={t('location.remove')}
          onPress={onRemove}
        />
      </Row>
      {location.isAutomatic && !isRecent && (
        <Banner tone="warning" message={t('location.automaticWarning')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // An interactive map would capture the form's scroll gesture.
  map: { minHeight: 150, borderRadius: radii.button, pointerEvents: 'none' },
});
