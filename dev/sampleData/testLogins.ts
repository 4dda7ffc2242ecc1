export const TEST_LOGINS = {
  technician: { email: 'tech@example.com', description: 'Technician at Lakeside Air' },
  staff: { email: 'staff@example.com', description: 'Counter staff at Garland' },
  newTechnician: { email: 'new@example.com', description: 'First sign-in, with two accounts to pick from' },
} as const;
