import { useTranslation } from 'react-i18next';

import { CarShortcut } from '@/components/field/CarShortcut';
import { PinPickerSheet } from '@/components/map/PinPickerSheet';
import { OfflineBanner, Screen } from '@/components/ui';
import { useSearchForm } from '@/hooks/search/useSearchForm';
import { useIsOnline } from '@/hooks/useIsOnline';

import { RecentSearches } from './RecentSearches';
import { SearchCard } from './SearchCard';
import { Shortcuts } from './Shortcuts';
import { SpeciesSuggestions } from './SpeciesSuggestions';

export function WhereToGoScreen() {
  const { t } = useTranslation('search');
  const form = useSearchForm();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('home.title')}>
      <Shortcuts />
      <CarShortcut />
      <OfflineBanner message={t('home.offline')} />
      <SearchCard form={form} />
      {isOnline && (
        <SpeciesSuggestions
          options={form.options}
          origin={form.lastOrigin}
          onSelect={form.searchFromLastOrigin}
        />
      )}
      <RecentSearches />
      <PinPickerSheet
        visible={form.pinPicker !== null}
        initialPin={form.lastOrigin}
        locationFailure={form.pinPicker?.locationFailure}
        confirmLabel={t('home.searchFromPin')}
        onConfirm={(pin) => form.searchFromOrigin(form.species.id, pin)}
        onClose={form.closePinPicker}
      />
    </Screen>
  );
}
