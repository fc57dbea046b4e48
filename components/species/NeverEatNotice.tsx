import { useTranslation } from 'react-i18next';

import { AppText, Banner, Icon, Row } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

/** `compact` is for pinning below a list, where it stays visible while the tags scroll. */
export function NeverEatNotice({ compact }: { compact?: boolean }) {
  const { t } = useTranslation(['species', 'common']);
  const { colors } = useTheme();
  if (!compact) return <Banner tone="warning" message={t('common:neverEat')} />;
  return (
    <Row>
      <Icon name="warning" size={18} color={colors.tone.warning.foreground} />
      <AppText variant="caption" color={colors.heading}>
        {t('neverEatShort')}
      </AppText>
    </Row>
  );
}
