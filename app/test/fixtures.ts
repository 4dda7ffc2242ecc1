import type { ProductSummary, Store, User } from '@coilside/domain';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: '1',
    email: 'marcus@example.com',
    name: 'Marcus Reed',
    phone: null,
    customerAccountNo: 'A-100',
    accountName: 'Reed Air',
    accountStatus: 'approved',
    pendingAccountNo: null,
    role: 'tech',
    isManager: false,
    staffStoreId: null,
    defaultStoreId: '1',
    units: 'imperial',
    defaultRefrigerant: 'R-410A',
    pushToken: null,
    notifyPromos: false,
    createdAt: '2026-01-05T12:00:00.000Z',
    ...overrides,
  };
}

export const NO_ACCOUNT = { accountStatus: 'none', customerAccountNo: null, accountName: null } as const;

export function createStore(overrides: Partial<Store> = {}): Store {
  return {
    id: '1',
    code: 'GAR',
    name: 'Garland',
    street: '2150 Foundry Row',
    city: 'Garland',
    state: 'TX',
    zip: '75041',
    lat: 32.88,
    lng: -96.65,
    phone: '(972) 555-0142',
    timeZone: 'America/Chicago',
    hours: [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:00', close: '17:00' })),
    curbsideEnabled: true,
    ...overrides,
  };
}

export const STORES = [
  createStore({ id: '3', code: 'ARL', name: 'Arlington', lat: 32.74, lng: -97.11 }),
  createStore(),
  createStore({ id: '2', code: 'IRV', name: 'Irving', lat: 32.81, lng: -96.95 }),
];

export function createProductSummary(overrides: Partial<ProductSummary> = {}): ProductSummary {
  return {
    id: '10',
    kind: 'part',
    partNo: 'CAP-4505',
    brand: 'Acme',
    description: 'Dual run capacitor 45/5 µF',
    category: 'run_capacitor',
    compressorModel: null,
    discontinued: false,
    priceCents: 1850,
    ...overrides,
  };
}
