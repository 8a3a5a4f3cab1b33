import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getFile } from './links';

export { linkTo } from './links';
export { discardPicture, printCopy, receivePicture, variantsOf } from './pictures';

export const files: Module = { routes: [route(contract.getFile, getFile)] };
