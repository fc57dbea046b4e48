import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

/** A displayable URI for a PhotoFiles key; null while loading and when the file is missing. */
export function usePhotoFileUri(fileKey: string): string | null {
  const { photoFiles } = useServices();
  const { data } = useQuery({
    queryKey: ['photoFileUri', fileKey],
    queryFn: () => photoFiles.getUri(fileKey),
    networkMode: 'always',
    gcTime: 0,
  });
  return data ?? null;
}
