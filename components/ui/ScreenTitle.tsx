import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface ScreenTitleProps {
  title?: string;
  subtitle?: string;
  /** A control beside the title. */
  titleAction?: ReactNode;
}

export function ScreenTitle({ title, subtitle, titleAction }: ScreenTitleProps) {
  const { colors } = useTheme();
  if (!title) return null;
  return (
    <Row>
      <Column fill>
        <AppText variant="title">{title}</AppText>
        {subtitle ? <AppText color={colors.textSecondary}>{subtitle}</AppText> : null}
      </Column>
      {titleAction}
    </Row>
  );
}
