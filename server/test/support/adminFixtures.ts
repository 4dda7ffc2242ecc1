import { createTestUser } from './fixtures';

export async function createTestManager(server, options = {}) {
  const user = await createTestUser(server, options);
  await server.database.insertInto('managers').values({ email: user.email }).execute();
  return user;
}

/** Returns the summaries of the audit entries of `manager`, oldest first. */
export async function listAuditSummaries(manager) {
  const { body } = await manager.client.get('/admin/audit-entries').query({ q: manager.email, limit: 100 });
  return body.items
    .filter(({ actor }) => actor === manager.email)
    .map(({ summary }) => summary)
    .reverse();
}

export function postFile({ client }, path, query, content) {
  return client.post(path).query(query).type('application/octet-stream').send(Buffer.from(content));
}
