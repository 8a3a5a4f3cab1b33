import { PICTURE_KINDS } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { OneBooking } from './bookings';
import { Code, Done, Id } from './primitives';

const placed = { code: Code, kind: v.picklist(PICTURE_KINDS) };

export const Picture = v.object({
  id: Id,
  ...placed,
  /** Signed paths on this server, good for at least an hour: an image cannot send a token. */
  url: v.string(),
  thumbnailUrl: v.string(),
});
export type Picture = v.InferOutput<typeof Picture>;

const onePicture = {
  path: '/bookings/:bookingId/pictures/:pictureId',
  access: 'bookingSpecialist',
  input: v.object({ bookingId: Id, pictureId: Id, ...placed }),
} as const;

export const pictures = {
  uploadPicture: endpoint({
    ...onePicture,
    method: 'PUT',
    summary: 'Add a photo or a scanned page to a checkpoint, under an id of the device’s choosing',
    upload: true,
    output: v.object({ stored: Id }),
  }),
  removePicture: endpoint({
    ...onePicture,
    method: 'DELETE',
    summary: 'Remove a picture for good, even one that has yet to arrive',
    output: Done,
  }),
  listPictures: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/pictures',
    summary: 'List the pictures that have arrived so far',
    access: 'bookingSpecialist',
    input: OneBooking,
    output: v.object({ pictures: v.array(Picture) }),
  }),
  getFile: endpoint({
    method: 'GET',
    path: '/files',
    summary: 'Read a file through a signed link that another endpoint has given',
    access: 'public',
    download: true,
    input: v.object({ link: v.pipe(v.string(), v.maxLength(500)) }),
    output: v.never(),
  }),
};
