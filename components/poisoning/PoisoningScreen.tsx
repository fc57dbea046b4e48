import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Banner, Card, Icon, Row, Screen, type IconName } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

import { HelplinesCard } from './HelplinesCard';

export function PoisoningScreen() {
  const { t } = useTranslation('poisoning');
  return (
    <Screen title={t('title')}>
      <Banner tone="danger" title={t('callNow')} message={t('callNowReason')} />
      <HelplinesCard />
      <Card>
        <AppText variant="section">{t('steps.title')}</AppText>
        <AdviceItem icon="basket-outline" text={t('steps.keepRemains')} />
        <AdviceItem icon="hand-left-outline" text={t('steps.noRemedies')} />
        <AdviceItem icon="people-outline" text={t('steps.warnOthers')} />
        <AdviceItem icon="car-outline" text={t('steps.noDriving')} />
        <AdviceItem icon="pulse-outline" text={t('steps.falseRecovery')} />
      </Card>
      <Card>
        <AppText variant="section">{t('report.title')}</AppText>
        <AdviceItem icon="person-outline" text={t('report.person')} />
        <AdviceItem icon="time-outline" text={t('report.meal')} />
        <AdviceItem icon="thermometer-outline" text={t('report.symptoms')} />
        <AdviceItem icon="camera-outline" text={t('report.mushrooms')} />
      </Card>
    </Screen>
  );
}

function AdviceItem({ icon, text }: { icon: IconName; text: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.item}>
      <Icon name={icon} color={colors.primary} />
      <AppText>{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
});
