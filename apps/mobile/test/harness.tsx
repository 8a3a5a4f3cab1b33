import { onlineManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/app/App';
import { startDevice } from '../src/data';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    disk: { stores: {}, files: new Set(), documents: '/install-1', full: false },
    keychain: new Map(),
    requests: [],
    server: {},
  });
  onlineManager.setOnline(true);
});
afterEach(() => jest.clearAllTimers());

const id = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const person = { email: 'someone@example.org', phone: null, billingAddress: null, language: 'en' };
export const ELISE = {
  ...person,
  id: id(1),
  role: 'buyer',
  firstName: 'Élise',
  lastName: 'Martin',
};
export const KARIM = {
  ...person,
  id: id(2),
  role: 'specialist',
  firstName: 'Karim',
  lastName: 'Benali',
};

export const refusal = (code, details) => ({ error: { code, details } });
export const sent = (route) => globalThis.requests.filter((request) => request.route === route);

export function sessionOf(user, generation = 1) {
  return {
    user,
    accessToken: `access-${generation}`,
    refreshToken: `refresh-${generation}`,
    expiresInSeconds: 900,
  };
}

export const BOOKING_ID = id(3);

export function aBooking(changes) {
  const at = new Date().toISOString();
  const party = ({ id, firstName }) => ({ id, firstName, name: firstName, phone: null });
  return {
    id: BOOKING_ID,
    reference: 'BCDFG-HJKMN',
    status: 'accepted',
    createdAt: at,
    movedAt: at,
    buyer: party(ELISE),
    specialist: party(KARIM),
    vehicle: {
      make: 'Peugeot',
      model: '308',
      year: 2018,
      fuel: 'petrol',
      gearbox: 'manual',
      engine: null,
      vin: null,
      mileageKm: null,
      plate: null,
      listingUrl: null,
    },
    place: {
      label: 'Rouen',
      commune: 'Rouen',
      inseeCode: '76540',
      postcode: '76000',
      department: 'Seine-Maritime',
      departmentCode: '76',
      street: null,
      lat: 49.4,
      lng: 1.1,
      timeZone: 'Europe/Paris',
    },
    seller: { name: null, phone: null },
    slot: { start: at, end: at },
    proposal: null,
    beyondRadius: false,
    questions: [],
    distanceKm: 7,
    askingCents: 10_000_00,
    rateBp: 1000,
    platformShareBp: 0,
    checklistVersion: 1,
    opinion: null,
    reportDeliveredAt: null,
    guaranteeUntil: null,
    negotiatedCents: null,
    feeCents: null,
    outcomeNote: '',
    disputed: false,
    endReason: null,
    endNote: '',
    payment: null,
    invoice: null,
    creditNotes: [],
    withdrawnAt: null,
    reviewed: false,
    review: null,
    timeline: [],
    ...changes,
  };
}

/** Starts the whole app on a link, as someone who signed in earlier. */
export async function openApp(user, link) {
  const { session } = await startDevice();
  await session.signIn(sessionOf(user));
  session.account.suspend();
  globalThis.server['POST /auth/refresh'] = () => sessionOf(user, 2);
  Linking.getInitialURL.mockResolvedValue(`vigie://${link}`);
  await render(<App />);
}
