import { downloadFile } from '@dr.pogodin/react-native-fs';
import { Share } from 'react-native';
import { sharePdf } from './share-file';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
afterEach(() => share.mockClear());

describe('sharing a PDF on an iPhone', () => {
  it('hands the downloaded file, and not our link, to the system’s sheet', async () => {
    downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200 }) });
    await sharePdf('https://vigie.example/signed', 'Vigie.pdf');
    expect(share.mock.calls).toEqual([[{ url: 'file:///caches/Vigie.pdf' }]]);
  });

  it('shares nothing when the download is refused', async () => {
    downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 403 }) });
    await expect(sharePdf('https://vigie.example/signed', 'Vigie.pdf')).rejects.toThrow(
      'unreachable',
    );
    expect(share).not.toHaveBeenCalled();
  });
});
