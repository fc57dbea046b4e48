import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Screen } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** At a larger scale the pinned warning would leave no room for the page. */
const MAX_WARNING_FONT_SCALE = 1.4;

interface IdentifyPageProps extends Pick<
  ComponentProps<typeof Screen>,
  'subtitle' | 'titleAction' | 'children'
> {
  actions?: ReactNode;
}

/** The frame of every Identify state. It pins the eating warning, which cannot scroll away. */
export function IdentifyPage({ actions, ...screenProps }: IdentifyPageProps) {
  const { t } = useTranslation(['identify', 'common']);
  const { background, foreground } = useTheme().colors.tone.warning;
  const footer = (
    <>
      <Row style={[styles.warning, { backgroundColor: background }]}>
        <Icon name="warning" size={19} color={foreground} />
        <AppText
          variant="caption"
          color={foreground}
          maxFontSizeMultiplier={MAX_WARNING_FONT_SCALE}
        >
          {t('common:neverEat')}
        </AppText>
      </Row>
      {actions}
    </>
  );
  return <Screen title={t('title')} footer={footer} {...screenProps} />;
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.row },
});
