import type { UseQueryOptions } from '@tanstack/react-query';
import type { PictureFiles } from '../platform/picture-types';

/** The query for this device's own copy of a picture, which is null if it has none. */
export function pictureCopy(files: PictureFiles, id: string): UseQueryOptions<string | null> {
  return {
    queryKey: ['picture-file', id],
    queryFn: () => files.uri(id),
    networkMode: 'always',
    staleTime: Infinity,
  };
}
