import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccentRow, AppText, Column, Row } from '@/components/ui';
import { getEntryTime } from '@/domain/journal/entryTime';
import type { JournalEntry } from '@/domain/journal/types';
import { openEntryForm } from '@/hooks/journal/openEntryForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { FindThumbnail } from './FindThumbnail';
import { SyncLabel } from './SyncLabel';

export const EntryRow = memo(function EntryRow({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const { formatFullDate, formatTime } = useFormatter();
  const time = getEntryTime(entry);

  return (
    <AccentRow
      testID="entry-row"
      accentColor={entry.syncState === 'synced' ? colors.primary : colors.accent}
      onPress={() => openEntryForm(entry.id)}
    >
      <FindThumbnail speciesId={entry.speciesId} photoPath={entry.photoPaths[0]} size={76} />
      <Column fill style={styles.details}>
        <Row style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {entry.speciesText || t('unidentified')}
          </AppText>
          {entry.quantity > 1 && (
            <AppText variant="label" color={colors.textSecondary}>
              {t('quantity', { quantity: entry.quantity })}
            </AppText>
          )}
        </Row>
        <AppText
          variant="caption"
          color={colors.text}
        >{`${formatFullDate(time)}, ${formatTime(time)}`}</AppText>
        {entry.forestName ? <AppText variant="caption">{entry.forestName}</AppText> : null}
        <SyncLabel entry={entry} />
      </Column>
    </AccentRow>
  );
});

const styles = StyleSheet.create({
  details: { gap: 1 },
  titleRow: { alignItems: 'baseline' },
  title: { flex: 1 },
});
