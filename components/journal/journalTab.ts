import type { ReactNode } from 'react';

import type { ScreenTitleProps } from '@/components/ui/ScreenTitle';
import type { JournalEntry } from '@/domain/journal/types';

/** Each tab renders its own ListScreen around the shared header. */
export interface JournalTabProps {
  entries: JournalEntry[];
  header: ReactNode;
  screenProps: ScreenTitleProps & { footer: ReactNode; refreshing: boolean; onRefresh: () => void };
}
