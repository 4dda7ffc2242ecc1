import { FakePushChannel } from '../../dev/app/FakePushChannel';
import type { LocationPermission, NetworkStatus, Services } from '../src/services/Services';
import type { FakeApi } from './FakeApi';

export class FakeNetwork {
  private status: NetworkStatus = 'online';
  private readonly listeners = new Set<(status: NetworkStatus) => void>();

  subscribe(listener: (status: NetworkStatus) => void) {
    this.listeners.add(listener);
    listener(this.status);
    return () => void this.listeners.delete(listener);
  }

  setStatus(status: NetworkStatus) {
    this.status = status;
    this.listeners.forEach((listener) => listener(status));
  }
}

export function createFakeServices(api: FakeApi) {
  const tokens = new Map<string, string>();
  const snapshots = new Map<string, string>();
  let idCount = 0;
  return {
    apiUrl: 'http://127.0.0.1/api',
    httpAdapter: api.adapter,
    tokenStorage: {
      getToken: async (key: string) => tokens.get(key) ?? null,
      setToken: async (key: string, token: string) => void tokens.set(key, token),
      deleteToken: async (key: string) => void tokens.delete(key),
    },
    network: new FakeNetwork(),
    pushChannel: new FakePushChannel(),
    prepareAlerts: jest.fn(),
    playAlert: jest.fn(),
    location: {
      getPermission: jest.fn(async (): Promise<LocationPermission> => 'undetermined'),
      requestPermission: jest.fn(async (): Promise<LocationPermission> => 'granted'),
      getPosition: jest.fn(async () => ({ lat: 32.82, lng: -96.94 })),
    },
    camera: {
      getStatus: async () => 'missing',
      requestPermission: async () => 'missing',
      hasTorch: async () => false,
      pickPhoto: async () => null,
      Preview: () => null,
    } as Services['camera'],
    links: {
      openDirections: jest.fn(async () => {}),
      callPhone: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openUpdate: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    fileStorage: {
      requiresOpenTab: false,
      downloadFile: jest.fn(async (_url, _localPath, { expectedByteCount }) => expectedByteCount),
      openFile: jest.fn(async (localPath: string) => ({ uri: `file:///documents/${localPath}` })),
      deleteFile: jest.fn(async () => {}),
      listFiles: jest.fn(async (): Promise<string[]> => []),
    },
    snapshotStorage: {
      readText: async (name: string) => snapshots.get(name) ?? null,
      replaceText: jest.fn(async (name: string, text: string) => void snapshots.set(name, text)),
      deleteText: async (name: string) => void snapshots.delete(name),
    },
    crashReporter: { reportError: jest.fn() },
    clipboard: { copyText: jest.fn(async () => {}) },
    sharing: { shareText: jest.fn(async () => 'shared' as const) },
    printer: { printHtml: jest.fn(async (_html: string) => {}) },
    haptics: { playFeedback: jest.fn() },
    generateId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
  } satisfies Services;
}
