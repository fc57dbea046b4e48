import { useQuery } from '@tanstack/react-query';

import { listSavedCellKeys } from '@/domain/saved/savedForests';
import { fetchWeatherCells } from '@/firebase/weather';
import { useAccountId } from '@/hooks/useAccountId';
import { updateSavedWeather, useSavedForests } from '@/stores/savedForestStore';

/**
 * Refreshes the weather of all saved forests in one call: at launch, on foreground and on
 * reconnect. The weather goes to the saved forest store; the query holds only the outcome.
 */
export function useSavedWeatherQuery() {
  const cellKeys = listSavedCellKeys(useSavedForests());
  return useQuery({
    queryKey: [useAccountId(), 'savedWeather', cellKeys],
    queryFn: async () => {
      const { cells, stale } = await fetchWeatherCells(cellKeys);
      await updateSavedWeather(cells);
      return { stale };
    },
    enabled: cellKeys.length > 0,
    staleTime: 0,
    gcTime: 0,
    refetchOnMount: false,
  });
}
