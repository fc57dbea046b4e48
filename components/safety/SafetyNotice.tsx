import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconCircle, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const NOTICE_ITEMS = [
  { key: 'eating', icon: 'warning', tone: 'danger' },
  { key: 'identification', icon: 'camera', tone: 'warning' },
  { key: 'scores', icon: 'map', tone: 'info' },
  { key: 'expert', icon: 'people', tone: 'info' },
] as const;

export function SafetyNotice() {
  const { t } = useTranslation('shell');
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <AppText variant="title">{t('safety.title')}</AppText>
      {NOTICE_ITEMS.map(({ key, icon, tone }) => (
        <Row key={key} gap="md" style={styles.item}>
          <IconCircle icon={icon} tone={tone} diameter={40} iconSize={20} />
          <Column fill>
            <AppText variant="heading" color={tone === 'danger' ? colors.danger : undefined}>
              {t(`safety.${key}.title`)}
            </AppText>
            <AppText>{t(`safety.${key}.message`)}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  item: { alignItems: 'flex-start' },
});
