import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Card, ChipGroup, Divider } from '@/components/ui';
import { LANGUAGES } from '@/content/languages';
import { updateSettings, useSettingsStore, type UserSettings } from '@/stores/settingsStore';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function DisplayCard() {
  const { t } = useTranslation('settings');
  const { units, language } = useSettingsStore();
  const [isStored, setIsStored] = useState(true);

  async function changeSettings(changes: Partial<UserSettings>): Promise<void> {
    setIsStored(await updateSettings(changes));
  }

  return (
    <Card>
      <AppText variant="section">{t('units.title')}</AppText>
      <ChipGroup
        label={t('units.title')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={units}
        onChange={(value) => changeSettings({ units: value })}
        compact
      />
      <AppText variant="caption">{t(`units.examples.${units}`)}</AppText>
      <Divider />
      <AppText variant="section">{t('language')}</AppText>
      <ChipGroup
        label={t('language')}
        options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
        value={language}
        onChange={(value) => changeSettings({ language: value })}
        compact
      />
      {!isStored && <Banner tone="warning" message={t('notStored')} />}
    </Card>
  );
}
