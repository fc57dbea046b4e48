import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText, Banner, Column, Icon, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { buildPhoneUrl } from '@/content/poisonCenters';
import { useTheme } from '@/hooks/useTheme';

interface CallButtonProps {
  name: string;
  number: string;
  isEmergency?: boolean;
}

export function CallButton({ name, number, isEmergency }: CallButtonProps) {
  const { t } = useTranslation('poisoning');
  const { colors } = useTheme();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const backgroundColor = isEmergency ? colors.danger : colors.primary;
  const foregroundColor = isEmergency ? colors.onDanger : colors.onPrimary;

  function startCall() {
    Linking.openURL(buildPhoneUrl(number)).catch(() => setHasCallFailed(true));
  }

  return (
    <>
      <Touchable
        aria-label={t('call', { name, number })}
        onPress={startCall}
        style={[styles.button, { backgroundColor }]}
      >
        <Icon name="call" size={26} color={foregroundColor} />
        <Column fill>
          <AppText variant={isEmergency ? 'title' : 'heading'} role="none" color={foregroundColor}>
            {number}
          </AppText>
          <AppText variant="caption" color={foregroundColor}>
            {name}
          </AppText>
        </Column>
      </Touchable>
      {hasCallFailed && <Banner tone="danger" message={t('callFailed', { number })} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
