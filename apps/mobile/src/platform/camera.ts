import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { keepPicture } from './picture-files';
import { PICTURE_QUALITY, PICTURE_SIDE, type Captured, type PictureSource } from './picture-types';

const PHOTO = {
  mediaType: 'photo',
  maxWidth: PICTURE_SIDE,
  maxHeight: PICTURE_SIDE,
  quality: PICTURE_QUALITY,
  // Has iOS convert a HEIC to a JPEG.
  assetRepresentationMode: 'compatible',
} as const;

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function urisOf({ assets = [], errorCode }: ImagePickerResponse): string[] {
  if (errorCode) throw new Error(errorCode);
  return assets.flatMap(({ uri }) => uri ?? []);
}

async function open(source: PictureSource, most: number): Promise<string[]> {
  if (source === 'camera') return urisOf(await launchCamera(PHOTO));
  if (source === 'library')
    return urisOf(await launchImageLibrary({ ...PHOTO, selectionLimit: most }));
  const scan = await DocumentScanner.scanDocument({
    croppedImageQuality: 70,
    maxNumDocuments: most,
  });
  return scan.scannedImages ?? [];
}

/** The iPhone's scanner cannot be told to stop at `most` pages, so there may be more. */
export async function capture(source: PictureSource, most: number): Promise<Captured> {
  // Asked first: without permission, the picker opens on a black screen.
  if (source !== 'library' && (await request(CAMERA)) !== RESULTS.GRANTED) return 'denied';
  const uris = await open(source, most).catch((cause: unknown) =>
    Promise.reject(new Error('camera_failed', { cause })),
  );
  return Promise.all(uris.map(keepPicture));
}
