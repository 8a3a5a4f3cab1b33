import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform, Share } from 'react-native';

/** Downloads a PDF and hands it to the system's sheet. `name` is what the other person will see. */
export async function sharePdf(fromUrl: string, name: string): Promise<void> {
  const toFile = `${CachesDirectoryPath}/${name}`;
  const result = await downloadFile({ fromUrl, toFile }).promise.catch(() => null);
  if (result?.statusCode !== 200) throw new Error('unreachable');

  const uri = `file://${toFile}`;
  // React Native shares only text on Android, where the viewer has a share button of its own.
  if (Platform.OS === 'ios') await Share.share({ url: uri });
  else await viewDocument({ uri, mimeType: 'application/pdf' });
}
