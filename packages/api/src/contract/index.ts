import { accounts } from './accounts';
import { afterSale } from './after-sale';
import { application } from './application';
import { bookings } from './bookings';
import { earnings } from './earnings';
import { inspections } from './inspections';
import { notifications } from './notifications';
import { payments } from './payments';
import { pictures } from './pictures';
import { places } from './places';
import { service } from './service';
import { specialists } from './specialists';
import { visit } from './visit';

/** Every endpoint, by the name that it has in the client and in OpenAPI. */
export const contract = {
  ...accounts,
  ...afterSale,
  ...application,
  ...bookings,
  ...earnings,
  ...inspections,
  ...notifications,
  ...payments,
  ...pictures,
  ...places,
  ...service,
  ...specialists,
  ...visit,
};
export type Contract = typeof contract;
