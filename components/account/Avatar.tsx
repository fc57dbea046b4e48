import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The initial of `email`, or a silhouette for a guest. */
export function Avatar({ email }: { email?: string }) {
  const { background, foreground } = useTheme().colors.tone.info;
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: background }]}>
      {email ? (
        <AppText variant="heading" color={foreground} allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
