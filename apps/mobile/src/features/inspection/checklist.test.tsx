import { fireEvent, screen, within } from '@testing-library/react-native';
import { spy } from 'mobx';
import { aBooking, BOOKING_ID, KARIM, openApp } from '../../../test/harness';

const point = async (label) => within((await screen.findAllByLabelText(label))[0]);
const result = async (label, name) => (await point(label)).getByRole('radio', { name });

beforeEach(async () => {
  server[`GET /bookings/${BOOKING_ID}`] = () => aBooking({ status: 'in_progress' });
  server[`GET /bookings/${BOOKING_ID}/answers`] = () => ({ answers: [] });
  server[`GET /bookings/${BOOKING_ID}/pictures`] = () => ({ pictures: [] });
  await openApp(KARIM, `bookings/${BOOKING_ID}/checklist`);
  await screen.findByRole('button', { name: 'Paperwork: 0 of 16' });
});

describe('the checklist', () => {
  it('renders one card again for an answer, however many are on the screen', async () => {
    const ok = await result('Seller’s identity', 'OK');
    expect(screen.getAllByRole('radio', { name: 'OK' }).length).toBeGreaterThan(3);
    const rendered = [];
    const stop = spy(({ type, name }) => type === 'reaction' && rendered.push(name));
    await fireEvent.press(ok);
    stop();
    expect(screen.getByRole('button', { name: 'Paperwork: 1 of 16' })).toBeOnTheScreen();
    expect(rendered.filter((name) => name.includes('PointCard'))).toHaveLength(1);
  });

  it('counts "not checked" only once it has a reason', async () => {
    await fireEvent.press(await result('Registration certificate', 'Not checked'));
    expect(screen.getByRole('button', { name: 'Paperwork: 0 of 16' })).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Seller refused' }));
    expect(screen.getByRole('button', { name: 'Paperwork: 1 of 16' })).toBeOnTheScreen();
  });

  it('undoes answers one by one, findings included, back to empty', async () => {
    await fireEvent.press(await result('Registration certificate', 'Defect'));
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Missing' }));
    await fireEvent.press(await result('Registration certificate', 'OK'));
    const undo = () =>
      fireEvent.press(screen.getByRole('button', { name: 'Undo the last answer' }));

    await undo();
    expect(screen.getByRole('checkbox', { name: 'Missing' })).toBeChecked();
    await undo();
    await undo();
    expect(screen.getByRole('button', { name: 'Paperwork: 0 of 16' })).toBeOnTheScreen();
  });

  it('says so, and shows nothing as saved, when the phone is full', async () => {
    const ok = await result('Registration certificate', 'OK');
    disk.full = true;
    await fireEvent.press(ok);
    expect(screen.getByText(/Not saved: this device has no room left/)).toBeOnTheScreen();
    expect(ok).not.toBeChecked();
  });
});
