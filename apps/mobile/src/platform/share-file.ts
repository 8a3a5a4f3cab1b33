import { CachesDirectoryPath, downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform, Share } from 'react-native';

async function share(path: string, mimeType: string): Promise<void> {
  const uri = `file://${path}`;
  // React Native shares only text on Android, where the viewer has a share button of its own.
  if (Platform.OS === 'ios') await Share.share({ url: uri });
  else await viewDocument({ uri, mimeType });
}

/** Downloads a PDF and hands it to the system's sheet. `name` is what the other person will see. */
export async function sharePdf(fromUrl: string, name: string): Promise<void> {
  const toFile = `${CachesDirectoryPath}/${name}`;
  const result = await downloadFile({ fromUrl, toFile }).promise.catch(() => null);
  if (result?.statusCode !== 200) throw new Error('unreachable');
  await share(toFile, 'application/pdf');
}

export async function shareCsv(text: string, name: string): Promise<void> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  await share(path, 'text/csv');
}
