import { MAX_PHOTO_BYTE_COUNT, nameplateReadingSchema, PHOTO_CONTENT_TYPES } from '@coilside/domain';
import { readNameplate } from '../controllers/nameplates';
import { defineRoute } from './defineRoute';

export const PHOTO_BODY = { contentTypes: PHOTO_CONTENT_TYPES, maxByteCount: MAX_PHOTO_BYTE_COUNT };

export const nameplateRoutes = [
  defineRoute({
    method: 'post',
    path: '/nameplates/read',
    summary: "Read a nameplate's fields from a photo, which is not stored",
    access: 'signed_in',
    binaryBody: PHOTO_BODY,
    response: nameplateReadingSchema,
    handle: (context, { viewer, bytes }) => readNameplate(context, viewer, bytes),
  }),
];
