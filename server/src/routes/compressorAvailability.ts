import { compressorAvailabilitySchema } from '@coilside/domain';
import { getCompressorAvailability } from '../controllers/compressorAvailability';
import { defineRoute } from './defineRoute';

export const compressorAvailabilityRoutes = [
  defineRoute({
    method: 'get',
    path: '/crossref/availability',
    summary: "Get the viewer's price and the stock of every compressor, up to a minute old, for offline use",
    access: 'trade',
    response: compressorAvailabilitySchema,
    handle: getCompressorAvailability,
  }),
];
