import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, children }: BannerProps) {
  const { background, foreground } = useTheme().colors.tone[tone];
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Row style={styles.content}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={19} color={foreground} />
        <Column fill>
          {title ? (
            <AppText variant="label" color={foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="label" color={foreground} style={styles.message}>
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.row },
  content: { alignItems: 'flex-start' },
  message: { fontWeight: '400' },
});
