import { useTranslation } from 'react-i18next';

import { AppText, Icon, Row, Tag } from '@/components/ui';
import type { JournalEntry } from '@/domain/journal/types';
import { useJournalState } from '@/hooks/journalSync/useJournalState';
import { useTheme } from '@/hooks/useTheme';

export function SyncLabel({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const failure = useJournalState((state) => state.failingEntries[entry.id]);

  if (entry.syncState !== 'synced') {
    return (
      <Tag
        tone="warning"
        icon="phone-portrait-outline"
        label={t(failure ? `syncState.${failure}` : 'syncState.local')}
      />
    );
  }
  return (
    <Row gap="xs">
      <Icon name="cloud-done-outline" size={14} color={colors.textSecondary} />
      <AppText variant="caption">{t('syncState.synced')}</AppText>
    </Row>
  );
}
