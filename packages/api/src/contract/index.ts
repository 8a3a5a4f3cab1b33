import { accounts } from './accounts';
import { bookings } from './bookings';
import { inspections } from './inspections';
import { notifications } from './notifications';
import { payments } from './payments';
import { pictures } from './pictures';
import { places } from './places';
import { service } from './service';
import { specialists } from './specialists';

/** Every endpoint, by the name that it has in the client and in OpenAPI. */
export const contract = {
  ...accounts,
  ...bookings,
  ...inspections,
  ...notifications,
  ...payments,
  ...pictures,
  ...places,
  ...service,
  ...specialists,
};
export type Contract = typeof contract;
