import moment from 'moment';
import { useMemo } from 'react';

import type { SeasonContext } from '@/domain/species/filters';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLastSearch } from '@/stores/searchStore';

/** Today's date, in the hemisphere of the last search (northern before the first one). */
export function useSeasonContext(): SeasonContext {
  const date = moment(useCurrentTime()).format('YYYY-MM-DD');
  const lat = useLastSearch().origin?.lat ?? 0;
  return useMemo(() => ({ date, lat }), [date, lat]);
}
