import { createTestUser } from './fixtures';

export async function createTestManager(server, options = {}) {
  const user = await createTestUser(server, options);
  await server.database.insertInto('managers').values({ email: user.email }).execute();
  return user;
}
