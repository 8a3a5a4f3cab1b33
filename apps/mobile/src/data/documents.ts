import { useQueries } from '@tanstack/react-query';
import type { Client, DocumentKind } from '@vigie/api';
import { useState } from 'react';
import { capture } from '../platform/camera';
import { pictureFiles } from '../platform/picture-files';
import type { PictureSource } from '../platform/picture-types';
import { serverAddress } from '../platform/server-address';
import { pictureCopy } from './picture-copy';
import { useOwnProfile } from './specialists';

// The pictures of an application or a claim stay on the device, with its draft, until it is sent.

/** Where to show each from: the server once a profile names it, and this device until then. */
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
      if (captured === 'denied') throw new Error('camera_denied');
      if (captured.length > 0) onCaptured(captured.slice(0, most));
      setError(captured.length > most ? new Error('too_many_documents') : null);
      await forgetDocuments(captured.slice(most));
    } catch (cause) {
      setError(cause as Error);
    }
  }
  return { take, error };
}

/** Those that this device has no copy of were sent before. */
export async function sendDocuments(
  api: Client,
  kind: DocumentKind,
  ids: readonly string[],
): Promise<void> {
  for (const documentId of ids) {
    const file = await pictureFiles.body(documentId);
    if (file !== null) await api.uploadDocument({ documentId, kind }, { file });
  }
}

export async function forgetDocuments(ids: readonly string[]): Promise<void> {
  await Promise.all(ids.map(pictureFiles.remove));
}
