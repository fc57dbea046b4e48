import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DestructiveButton } from '@/components/journal/DestructiveButton';
import { Banner, Button, Row } from '@/components/ui';
import { NEW_ENTRY_ROUTE_ID } from '@/domain/journalForm/formSetup';

/** The current draft stays in the journal. */
function startNewFind(): void {
  router.replace({
    pathname: '/entry/[id]',
    params: { id: NEW_ENTRY_ROUTE_ID, newEntryId: randomUUID() },
  });
}

export function DraftBanner({
  isNewEntry,
  onDiscard,
}: {
  isNewEntry: boolean;
  onDiscard: () => void;
}) {
  const { t } = useTranslation('entry');
  return (
    <Banner
      icon="create-outline"
      message={t(isNewEntry ? 'draft.restoredFind' : 'draft.restoredChanges')}
    >
      <Row wrap>
        {isNewEntry && (
          <Button
            variant="secondary"
            label={t('draft.startNew')}
            onPress={startNewFind}
            style={styles.button}
          />
        )}
        <DestructiveButton
          label={t('draft.discard')}
          dialog={t('draft.discardDialog', { returnObjects: true })}
          onConfirm={onDiscard}
          style={styles.button}
        />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
