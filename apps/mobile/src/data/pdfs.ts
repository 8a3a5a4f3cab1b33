import { ApiError } from '@vigie/api';
import { useEffect, useRef } from 'react';
import { serverAddress } from '../platform/server-address';
import { sharePdf } from '../platform/share-file';
import { useCommand, type Command } from './command';

const POLL_MS = 500;
const MOST_POLLS = 240;

/** Asks for a PDF until the server has made it, then hands it to the system. True once it has. */
export function useSharePdf<Input>(
  ask: (input: Input) => Promise<{ url: string | null }>,
  nameOf: (input: Input) => string,
): Command<Input, boolean> {
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  return useCommand(async (input: Input) => {
    for (let polls = 0; polls < MOST_POLLS; polls++) {
      const { url } = await ask(input);
      // Whoever has gone elsewhere is not to be surprised by a share sheet a minute later.
      if (!isShown.current) return false;
      if (url) return sharePdf(serverAddress + url, nameOf(input)).then(() => true);
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
    throw new ApiError('internal');
  });
}
