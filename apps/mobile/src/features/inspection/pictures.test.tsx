import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { aBooking, BOOKING_ID, KARIM, openApp } from '../../../test/harness';
import { startDevice } from '../../data';

const BOOKING = `/bookings/${BOOKING_ID}`;
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
const thumbnails = () => screen.queryAllByRole('button', { name: /^Picture \d+ of/ });

/** A file where iOS leaves what the picker or the scanner has made. */
function left(name) {
  disk.files.add(`/tmp/${name}`);
  return `file:///tmp/${encodeURI(name)}`;
}

async function takePhoto() {
  await press('Note and photos');
  await press('Take a photo');
}

beforeEach(async () => {
  for (const device of [launchCamera, launchImageLibrary]) device.mockReset();
  request.mockResolvedValue('granted');
  server[`GET ${BOOKING}`] = () => aBooking({ status: 'in_progress' });
  await openApp(KARIM, `${BOOKING.slice(1)}/checklist`);
});

describe('on an iPhone with no signal', () => {
  it('a photo is moved out of the purged folder, and still uploads after an update moves ours', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: left('a photo.jpg') }] });
    await takePhoto();
    await waitFor(() => expect(thumbnails()).toHaveLength(1));
    const [kept] = disk.files;
    expect([...disk.files]).toEqual([expect.stringMatching(/^\/install-1\/pictures\//)]);

    await screen.unmount();
    jest.clearAllTimers();
    const moved = kept.replace('install-1', 'install-2');
    Object.assign(disk, { documents: '/install-2', files: new Set([moved]) });
    const uploaded = [];
    server[`PUT ${BOOKING}/pictures/*`] = ({ route, body }) => (
      uploaded.push(body),
      { stored: route.split('/').pop() }
    );
    const { outbox } = (await startDevice()).session.account.fieldwork;
    await outbox.flush();
    expect([uploaded, outbox.entries()]).toEqual([[{ uri: `file://${moved}` }], []]);
  });

  it('the photo library is offered when the camera is denied', async () => {
    request.mockResolvedValue('blocked');
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: left('1.jpg') }, { uri: left('2.jpg') }],
    });
    await takePhoto();
    await screen.findByText('Vigie cannot use the camera');
    await press('Choose from the photo library');
    await waitFor(() => expect(thumbnails()).toHaveLength(2));
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('a retake that is cancelled keeps the photo, and one that is taken replaces it', async () => {
    launchCamera.mockResolvedValueOnce({ assets: [{ uri: left('1.jpg') }] });
    await takePhoto();
    for (const outcome of [{ didCancel: true }, { assets: [{ uri: left('2.jpg') }] }]) {
      launchCamera.mockResolvedValueOnce(outcome);
      await press(/^Picture 1 of 1/);
      await press('Retake');
      await waitFor(() => expect(screen.queryByText('Retake')).toBeNull());
      expect(thumbnails()).toHaveLength(1);
    }
    expect(launchCamera).toHaveBeenCalledTimes(3);
  });

  it('a camera that fails is named', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
    await takePhoto();
    expect(await screen.findByText(/The camera did not respond/)).toBeOnTheScreen();
  });

  it('a photo that there is no room for is never shown as kept', async () => {
    launchCamera.mockImplementation(
      async () => ((disk.full = true), { assets: [{ uri: left('1.jpg') }] }),
    );
    await takePhoto();
    expect(await screen.findByText(/this device has no room left/)).toBeOnTheScreen();
    expect(thumbnails()).toEqual([]);
  });

  it('a scan of more than 20 pages keeps 20, says so, and leaves no file behind', async () => {
    DocumentScanner.scanDocument.mockResolvedValue({
      scannedImages: Array.from({ length: 21 }, (_, page) => left(`${page}.jpg`)),
    });
    await press('Scan the document');
    await screen.findByText(/At most 20 scanned pages/);
    expect([thumbnails().length, disk.files.size]).toEqual([20, 20]);
  });
});
