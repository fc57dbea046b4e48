import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { PhotoCredit } from '@/domain/species/types';
import { useTheme } from '@/hooks/useTheme';

export function PhotoCreditLinks({ credit }: { credit: PhotoCredit }) {
  const { t } = useTranslation('species');
  return (
    <>
      <Column fill>
        <CreditLink label={t('picture.author', { author: credit.author })} url={credit.sourceUrl} />
      </Column>
      <CreditLink label={credit.licence} url={credit.licenceUrl ?? credit.sourceUrl} />
    </>
  );
}

function CreditLink({ label, url }: { label: string; url: string }) {
  const { colors } = useTheme();
  return (
    <Touchable role="link" onPress={() => void openBrowserAsync(url)} style={styles.link}>
      <AppText variant="caption" color={colors.primary} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minWidth: MIN_TARGET_SIZE },
  label: { textDecorationLine: 'underline' },
});
