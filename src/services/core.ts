export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

/** The app's private directory, excluded from backups. Every path is relative to it. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Resolves to the lower-case hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  /** Names of the direct children; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
  addBreadcrumb(category: string, message: string): void;
}

export interface CoreServices {
  config: AppConfig;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  network: NetworkMonitor;
  /** The platform keychain. Items never leave this device. */
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  files: FileStore;
  /** The platform's identifier for this device. iOS changes it on a reinstall. */
  getPlatformDeviceId(): Promise<string>;
  createUuid(): string;
  readClipboard(): Promise<string>;
  playHaptic(kind: HapticKind): void;
  keepAwake: KeepAwake;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  crashReporter: CrashReporter;
}
