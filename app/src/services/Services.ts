import type { Coordinates } from '@coilside/domain';
import type { AxiosRequestConfig } from 'axios';
import type { CameraProvider } from './camera/CameraProvider';
import type { PushChannel } from './push/PushChannel';

/** `signedOutToken` holds the token of an offline sign-out until the server has revoked it. */
export type TokenKey = 'coilside.token' | 'coilside.signedOutToken';

export interface TokenStorage {
  getToken(key: TokenKey): Promise<string | null>;
  setToken(key: TokenKey, token: string): Promise<void>;
  deleteToken(key: TokenKey): Promise<void>;
}

/** `unreachable`: the device has a link, but the API failed its last probe. `disconnected`: no link. */
export type NetworkStatus = 'online' | 'unreachable' | 'disconnected';

export interface NetworkMonitor {
  /** Calls `listener` with the current status and after each change. Returns the unsubscribe function. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}

/** `denied` can be requested again; `blocked` changes only in the system's or browser's settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Requires the permission. Rejects when the device gets no fix. */
  getPosition(): Promise<Coordinates>;
}

/** Each function rejects when the device has no app for the link. */
export interface ExternalLinks {
  openDirections(address: string): Promise<void>;
  callPhone(phone: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the app's store page on a phone, and loads the newest release in a browser. */
  openUpdate(): Promise<void>;
  /** Null in a browser, where a page cannot open the settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Sharing {
  /** Resolves to `copied` where there is no share sheet and `text` went to the clipboard. */
  shareText(content: { title: string; text: string }): Promise<'shared' | 'copied' | 'dismissed'>;
}

export interface Printer {
  /** Opens the system's print dialog. It also resolves when the user dismisses that dialog. */
  printHtml(html: string): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

interface DownloadOptions {
  expectedByteCount: number;
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

interface OpenedFile {
  uri: string;
  /** Releases `uri`. */
  close?(): void;
}

/** Files that survive a restart. A `localPath` is a file name, relative to the storage's own directory. */
export interface FileStorage {
  /** True in a browser that cannot start the app offline, so files open offline only until the tab closes. */
  requiresOpenTab: boolean;
  /** Resolves to the file's size in bytes. Rejects with `FileStorageError`, and can leave a partial file. */
  downloadFile(url: string, localPath: string, options: DownloadOptions): Promise<number>;
  /** Resolves to null if the file does not exist. */
  openFile(localPath: string): Promise<OpenedFile | null>;
  deleteFile(localPath: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

/** Named JSON texts that survive a restart and are too large for a persisted store. */
export interface SnapshotStorage {
  /** Resolves to null if nothing is stored under `name`. */
  readText(name: string): Promise<string | null>;
  /** Atomic: if it rejects, or the app is killed meanwhile, the previous text stays whole. */
  replaceText(name: string, text: string): Promise<void>;
  deleteText(name: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown, info?: { componentStack?: string | null }): void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  /** Ends in `/api`. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  pushChannel: PushChannel;
  /** Uses each tap to allow the sound of `playAlert`, until the returned function is called. */
  prepareAlerts(): () => void;
  /** Draws attention to an event that the user did not cause: a vibration on a phone, a sound in a browser. */
  playAlert(): void;
  location: LocationProvider;
  camera: CameraProvider;
  links: ExternalLinks;
  clipboard: Clipboard;
  sharing: Sharing;
  printer: Printer;
  fileStorage: FileStorage;
  snapshotStorage: SnapshotStorage;
  crashReporter: CrashReporter;
  haptics: Haptics;
  /** Returns a random UUID. */
  generateId(): string;
}
