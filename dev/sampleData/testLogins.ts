export const TEST_LOGINS = {
  technician: { email: 'tech@example.com', description: 'Technician at Lakeside Air' },
  staff: { email: 'staff@example.com', description: 'Counter staff at Garland' },
  manager: { email: 'manager@example.com', description: 'Manager, for the web admin at /admin' },
  newTechnician: { email: 'new@example.com', description: 'First sign-in, with two accounts to pick from' },
} as const;
