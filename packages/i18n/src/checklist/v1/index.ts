import { admin } from './admin';
import { body } from './body';
import { engine } from './engine';
import { interior } from './interior';
import { lights } from './lights';
import { roadTest } from './road-test';
import { staticTest } from './static-test';
import { systems } from './systems';
import { tyres } from './tyres';

export const V1 = {
  admin,
  body,
  tyres,
  lights,
  engine,
  systems,
  interior,
  static_test: staticTest,
  road_test: roadTest,
};
