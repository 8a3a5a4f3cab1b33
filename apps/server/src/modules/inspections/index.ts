import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { plainMove } from '../bookings';
import { listPictures, removePicture, uploadPicture } from './pictures';
import { listAnswers, saveAnswers } from './save-answers';
import { submitReport } from './submit-report';

export { readAnswers } from './stored-answers';
export { pictureView, readPictures, type StoredPicture } from './stored-pictures';
export { saveAnswers, submitReport, uploadPicture };

export const inspections: Module = {
  routes: [
    route(contract.startInspection, plainMove('start', 'specialist')),
    route(contract.listAnswers, listAnswers),
    route(contract.saveAnswers, saveAnswers),
    route(contract.submitReport, submitReport),
    route(contract.uploadPicture, uploadPicture),
    route(contract.removePicture, removePicture),
    route(contract.listPictures, listPictures),
  ],
};
