import type { User } from '../../src/api/schema';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    phone: '+919100000001',
    role: 'seeker',
    is_email_confirmed: false,
    is_onboarded: true,
    created_at: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
