import { useTranslation } from 'react-i18next';

import { AppText, Banner, Icon, Row } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

interface NeverEatNoticeProps {
  /** One line, for pinning below a list so that it stays visible while the tags scroll. */
  compact?: boolean;
  /** Heading of the full notice. */
  title?: string;
}

export function NeverEatNotice({ compact, title }: NeverEatNoticeProps) {
  const { t } = useTranslation(['species', 'common']);
  const { colors } = useTheme();
  if (!compact) return <Banner tone="warning" title={title} message={t('common:neverEat')} />;
  return (
    <Row>
      <Icon name="warning" size={18} color={colors.tone.warning.foreground} />
      <AppText variant="caption" color={colors.heading}>
        {t('neverEatShort')}
      </AppText>
    </Row>
  );
}
