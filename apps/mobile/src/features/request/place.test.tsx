import { fireEvent, screen } from '@testing-library/react-native';
import GetLocation from 'react-native-get-location';
import { aBooking, ELISE, openApp, refusal } from '../../../test/harness';

const { place: ROUEN } = aBooking();
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  server['GET /places/at'] = ({ params }) =>
    params.lng > 4 ? refusal('france_only') : { ...ROUEN, ...params };
  return openApp(ELISE, 'request');
});

describe('on an iPhone', () => {
  it('a refused location leaves the typed entry, and says so', async () => {
    GetLocation.getCurrentPosition.mockRejectedValue({ code: 'UNAUTHORIZED' });
    await press('Use my location');
    expect(await screen.findByText(/Your location is not available/)).toBeOnTheScreen();
  });

  it('a location becomes the place, and its pin cannot be left abroad', async () => {
    GetLocation.getCurrentPosition.mockResolvedValue({ latitude: 49.4, longitude: 1.1 });
    await press('Use my location');
    await press('Place on the map');
    await fireEvent.press(screen.getByLabelText('Map'), {
      nativeEvent: { coordinate: { latitude: 50.85, longitude: 4.35 } },
    });
    expect(await screen.findByText('Service available in France only.')).toBeOnTheScreen();
    expect(screen.queryByText('The car is here')).toBeNull();
  });
});
