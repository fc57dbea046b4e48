import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radii } from '@/constants/theme';
import type { Score } from '@/domain/scoring/types';
import { useBandAppearance } from '@/hooks/useBandAppearance';

const TEXT_VARIANTS = { small: 'label', medium: 'heading', large: 'title' } as const;

interface ScoreBadgeProps {
  score: Pick<Score, 'total' | 'band'> | null;
  size?: keyof typeof TEXT_VARIANTS;
}

export function ScoreBadge({ score, size = 'medium' }: ScoreBadgeProps) {
  const { color, textColor } = useBandAppearance()(score?.band);
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: color }]}>
      <AppText variant={TEXT_VARIANTS[size]} color={textColor} maxFontSizeMultiplier={1.3}>
        {score?.total ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  small: { minWidth: 36, minHeight: 24 },
  medium: { minWidth: 48, minHeight: 48 },
  large: { minWidth: 72, minHeight: 72 },
});
