import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { pictureCopy, useOwnProfile } from '../../data';
import { capture } from '../../platform/camera';
import { pictureFiles } from '../../platform/picture-files';
import type { PictureSource } from '../../platform/picture-types';
import { serverAddress } from '../../platform/server-address';

/** Where to show each from: the server once it has it, and this device until then. */
export function useDocumentUris(ids: readonly string[]): (string | null | undefined)[] {
  const sent = useOwnProfile().data?.profile?.documents;
  const copies = useQueries({ queries: ids.map((id) => pictureCopy(pictureFiles, id)) });
  return ids.map((id, at) => {
    const url = sent?.find((document) => document.id === id)?.url;
    return url ? serverAddress + url : copies[at]?.data;
  });
}

export function useCapture(onCaptured: (ids: string[]) => void): {
  take: (source: PictureSource, most: number) => Promise<void>;
  error: Error | null;
} {
  const [error, setError] = useState<Error | null>(null);
  async function take(source: PictureSource, most: number): Promise<void> {
    try {
      const captured = await capture(source, most);
      setError(
        captured === 'denied'
          ? new Error('camera_denied')
          : captured.length > most
            ? new Error('too_many_proofs')
            : null,
      );
      if (captured !== 'denied' && captured.length > 0) onCaptured(captured.slice(0, most));
    } catch (cause) {
      setError(cause as Error);
    }
  }
  return { take, error };
}
