import { AppText, Column } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

/** Renders nothing when `text` is empty. */
export function LabeledText({
  label,
  text,
  italic,
}: {
  label: string;
  text: string;
  italic?: boolean;
}) {
  const { colors } = useTheme();
  if (text === '') return null;
  return (
    <Column accessible>
      <AppText variant="label" color={colors.heading}>
        {label}
      </AppText>
      <AppText italic={italic}>{text}</AppText>
    </Column>
  );
}
