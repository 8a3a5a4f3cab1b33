/** Pictures on the device, each known by its id alone. */
export interface PictureFiles {
  /** What the HTTP layer sends as the file's bytes; null if the file is gone. */
  body: (id: string) => Promise<unknown>;
  /** What an `Image` shows; null if this device has no copy. */
  uri: (id: string) => Promise<string | null>;
  remove: (id: string) => Promise<void>;
}

export type PictureSource = 'camera' | 'library' | 'scanner';

/** The ids of the pictures that are now kept: none if the person cancelled. */
export type Captured = string[] | 'denied';

export const PICTURE_SIDE = 2048;
export const PICTURE_QUALITY = 0.8;
