import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, ChipGroup, Sheet } from '@/components/ui';
import {
  findHelplineCountry,
  HELPLINE_COUNTRIES,
  HELPLINES,
  type HelplineCountry,
} from '@/content/poisonCenters';
import { getDeviceCountryCode } from '@/device/locale';

import { CallButton } from './CallButton';

export function HelplinesCard() {
  const { t, i18n } = useTranslation('poisoning');
  const [country, setCountry] = useState(() => findHelplineCountry(getDeviceCountryCode()));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countryOptions = HELPLINE_COUNTRIES.filter((value) => value !== 'other')
    .map((value) => ({
      value,
      label: t(`countries.${value}`),
    }))
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));

  function selectCountry(selectedCountry: HelplineCountry) {
    setCountry(selectedCountry);
    setIsSheetOpen(false);
  }

  return (
    <Card>
      <AppText variant="section">{t(`countries.${country}`)}</AppText>
      <CallButtons key={country} country={country} />
      <Button
        variant="secondary"
        icon="globe-outline"
        label={t('changeCountry')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('countryQuestion')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ChipGroup
          label={t('countryQuestion')}
          options={[...countryOptions, { value: 'other', label: t('countries.other') }]}
          value={country}
          onChange={selectCountry}
        />
      </Sheet>
    </Card>
  );
}

function CallButtons({ country }: { country: HelplineCountry }) {
  const { t } = useTranslation('poisoning');
  const { emergency, poisonCenters } = HELPLINES[country];
  const hasPoisonCenter = poisonCenters.length > 0;
  return (
    <>
      <AppText>{t(hasPoisonCenter ? 'emergencyHint' : 'emergencyOnlyHint')}</AppText>
      <CallButton name={t('emergency')} number={emergency.number} isEmergency />
      {hasPoisonCenter && <AppText>{t('poisonCenterHint')}</AppText>}
      {poisonCenters.map(({ name, number, hours }) => (
        <CallButton key={number} name={hours ? `${name}, ${hours}` : name} number={number} />
      ))}
    </>
  );
}
