import { createListSchema } from '@coilside/domain';
import {
  auditEntrySchema,
  auditQuerySchema,
  distributorSettingsResponseSchema,
  distributorSettingsSchema,
  serviceStatusSchema,
  storedFileQuerySchema,
  storedFileSchema,
} from '@coilside/domain/admin';
import { listAuditEntries } from '../../controllers/admin/audit';
import { getDistributorSettings, saveDistributorSettings } from '../../controllers/admin/distributorSettings';
import { listServiceStatuses, sendTestEmail } from '../../controllers/admin/services';
import { uploadStoredFile } from '../../controllers/admin/storedFiles';
import { defineAdminRoute } from './defineAdminRoute';

export const settingsRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/settings',
    summary: "Get the distributor's name, logo and links for editing",
    response: distributorSettingsResponseSchema,
    handle: (context) => getDistributorSettings(context),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/settings',
    summary: "Change the distributor's name, logo and links",
    body: distributorSettingsSchema,
    response: distributorSettingsSchema,
    handle: (context, { body }) => saveDistributorSettings(context, body),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/files',
    summary: 'Upload a document, an image or a logo, whose fileName another request can then refer to',
    query: storedFileQuerySchema,
    hasStreamedBody: true,
    response: storedFileSchema,
    status: 201,
    handle: (context, { query, saveBody }) => uploadStoredFile(context, query.type, saveBody),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/services',
    summary: 'Report the latest call to the mail server, the warranty source and each webhook',
    response: createListSchema(serviceStatusSchema),
    handle: (context) => listServiceStatuses(context),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/test-email',
    summary: 'Send the manager a test email',
    handle: (context) => sendTestEmail(context),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/audit-entries',
    summary: 'List the changes of managers and of the command line, newest first',
    query: auditQuerySchema,
    response: createListSchema(auditEntrySchema),
    handle: (context, { query }) => listAuditEntries(context, query),
  }),
];
