import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DEFAULT_COLOR_TOKENS = {
  display: 'heading',
  title: 'heading',
  section: 'heading',
  heading: 'heading',
  body: 'text',
  label: 'text',
  caption: 'textSecondary',
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
  italic?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  centered,
  italic,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLarge = variant === 'title' || variant === 'display';
  return (
    <Text
      role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
      // Large type at the largest system scale would not fit one word on a line.
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      // German compounds can be wider than a column.
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? colors[DEFAULT_COLOR_TOKENS[variant]] },
        centered && styles.centered,
        italic && styles.italic,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  italic: { fontStyle: 'italic' },
});
