import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { BAND_MINIMUMS } from '@/domain/scoring/score';
import { SCORE_BANDS } from '@/domain/scoring/types';
import { useBandAppearance } from '@/hooks/useBandAppearance';

const BAND_RANGES = {
  favourable: `${BAND_MINIMUMS.favourable}+`,
  fair: `${BAND_MINIMUMS.fair}–${BAND_MINIMUMS.favourable - 1}`,
  poor: `0–${BAND_MINIMUMS.fair - 1}`,
};

export function MapLegend({ hasUnscoredForests }: { hasUnscoredForests: boolean }) {
  const getAppearance = useBandAppearance();
  const bands = hasUnscoredForests ? [...SCORE_BANDS, undefined] : SCORE_BANDS;
  return (
    <Row wrap style={styles.legend}>
      {bands.map((band) => {
        const { label, color } = getAppearance(band);
        return (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption">{band ? `${label} ${BAND_RANGES[band]}` : label}</AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.md, rowGap: 0 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
