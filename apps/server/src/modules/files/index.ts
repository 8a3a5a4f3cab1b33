import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { uploadDocument } from './documents';
import { getFile } from './links';

export { claimDocuments, discardUnused } from './documents';
export { linksToPicture } from './links';
export { makePdf, requestPdf } from './pdfs';
export { discardPicture, printCopy, receivePicture } from './pictures';

export const files: Module = {
  routes: [route(contract.getFile, getFile), route(contract.uploadDocument, uploadDocument)],
};
