import { fireEvent, screen } from '@testing-library/react-native';
import { aBooking, BOOKING_ID, ELISE, openApp, refusal, sent } from '../../../test/harness';

const [READ, CONFIRM] = [`GET /bookings/${BOOKING_ID}`, `POST /bookings/${BOOKING_ID}/confirm`];
const priced = (negotiatedCents, feeCents) =>
  aBooking({ status: 'negotiating', opinion: 'favourable', negotiatedCents, feeCents });
const confirmButton = (fee) =>
  screen.findByRole('button', { name: `Confirm and pay ${fee}\u00a0€` });

beforeEach(() => {
  server[READ] = () => priced(9200_00, 80_00);
  return openApp(ELISE, `bookings/${BOOKING_ID}`);
});

describe('confirming a price', () => {
  it('sends the figures on the screen, and the same key when the first reply is lost', async () => {
    await fireEvent.press(await confirmButton('80.00'));
    await screen.findByText(/Vigie is not answering/);
    await fireEvent.press(await confirmButton('80.00'));

    const [first, second] = sent(CONFIRM);
    expect(first.body).toMatchObject({ negotiatedCents: 9200_00, feeCents: 80_00 });
    expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  });

  it('sends once on a double tap', async () => {
    server[CONFIRM] = () => new Promise(() => undefined);
    const button = await confirmButton('80.00');
    await fireEvent.press(button);
    await fireEvent.press(button);
    expect(sent(CONFIRM)).toHaveLength(1);
  });

  it('shows the new figures when the specialist has changed the price', async () => {
    const button = await confirmButton('80.00');
    server[READ] = () => priced(9000_00, 100_00);
    server[CONFIRM] = () => refusal('price_changed', { negotiatedCents: 9000_00 });
    await fireEvent.press(button);
    expect(await screen.findByText(/has just changed to 9,000/)).toBeOnTheScreen();
    expect(await confirmButton('100.00')).toBeOnTheScreen();
  });
});
