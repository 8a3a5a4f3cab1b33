import { extractText, getDocumentProxy } from 'unpdf';
import { download } from './pictures';

/** Asks for a PDF, lets its job run, and reads it. */
export async function readPdf(vigie, ask) {
  await ask();
  await vigie.server.finishJobs();
  const { bytes, response } = await download(vigie, (await ask()).url);
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)), {
    mergePages: true,
  });
  return {
    bytes,
    response,
    text: text.replace(/\s+/g, ' '),
    pictures: bytes.toString('latin1').split('/DCTDecode').length - 1,
  };
}
