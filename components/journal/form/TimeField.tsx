import type { Moment } from 'moment';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createFormTime, resolveFormTime } from '@/domain/journalForm/formTime';
import { useEntryField } from '@/hooks/journal/useEntryField';
import { useFormatter } from '@/hooks/useFormatter';

/** A photo taken while the form is open is not worth an offer. */
const MIN_OFFER_DIFFERENCE_MINUTES = 15;

/** `photoTime` is when the last added photos were taken. It is offered, never applied unasked. */
export function TimeField({ photoTime }: { photoTime: Moment | null }) {
  const { t } = useTranslation('entry');
  const { DateTimeField } = useServices();
  const { formatFullDate, formatTime } = useFormatter();
  const { value, setValue, error } = useEntryField('time');
  const setWallTime = (wallTime: string) => setValue({ ...value, wallTime });
  const differenceMinutes = Math.abs(photoTime?.diff(resolveFormTime(value), 'minutes') ?? 0);

  return (
    <>
      <DateTimeField
        label={t('fields.time')}
        value={value.wallTime}
        onChange={setWallTime}
        error={error}
      />
      {photoTime && differenceMinutes >= MIN_OFFER_DIFFERENCE_MINUTES && (
        <Banner
          icon="image"
          message={t('time.photoTaken', {
            date: formatFullDate(photoTime),
            time: formatTime(photoTime),
          })}
        >
          <Button
            variant="secondary"
            label={t('time.usePhotoTime')}
            onPress={() => setValue(createFormTime(photoTime))}
          />
        </Banner>
      )}
    </>
  );
}
