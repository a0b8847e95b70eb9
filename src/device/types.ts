import type {ComponentType, PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {CodeScannerProps} from './codeScanner';
import type {TcpSockets} from './sockets';
import type {WebViewProps} from './webView';

export interface ItemStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Android cannot read back a value above about 2 MB, so large data is stored in chunks. */
export interface KeyValueStorage extends ItemStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface LinkSource {
  /** Calls `listener` with the link that started the app and with each later one. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface CryptoProvider {
  createUuid(): string;
  /** Returns the MAC of the UTF-8 `message` in lower-case hex. */
  computeHmacSha256(keyHex: string, message: string): string;
}

export type PermissionName = 'camera' | 'contacts';

export interface PermissionManager {
  /** Prompts when the system still allows it, and returns whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Returns whether the permission is granted, without a prompt. */
  checkPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface PickedContact {
  name: string;
  phones: string[];
  emails: string[];
}

export interface PickedFile {
  name: string;
  /** Absent when the file's provider reports no size. */
  byteCount?: number;
  /** What the platform's FormData accepts as a file. */
  formValue: unknown;
}

/** Each picker resolves to null when the user cancels. */
export interface Pickers {
  pickContact(): Promise<PickedContact | null>;
  /** Returns an upright JPEG, scaled down for upload. */
  pickImage(): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface SharedImage {
  name: string;
  /** The content of a JPEG file. */
  base64: string;
}

/** A share that the user cancels resolves normally. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
  copyText(text: string): void;
  /** Opens `url` in the browser or in the app that handles it. */
  openUrl(url: string): Promise<void>;
  /** Whether an installed app handles `url`. The native projects must declare its scheme. */
  canOpenUrl(url: string): Promise<boolean>;
}

export interface Display {
  lockOrientation(orientation: 'portrait' | 'landscape'): void;
  setKeepAwake(isEnabled: boolean): void;
  setFullBrightness(isEnabled: boolean): void;
}

export interface DatePickerProps {
  /** Defaults to `datetime`. */
  mode?: 'date' | 'datetime';
  value: Date;
  timeZoneOffsetMinutes: number;
  onChange: (value: Date) => void;
}

/** Fills its parent unless `style` positions it. It takes no children. */
export interface GradientProps {
  colors: string[];
  locations?: number[];
  direction?: 'vertical' | 'horizontal';
  style?: StyleProp<ViewStyle>;
}

/** Everything that touches the phone. An entry point hands one implementation to App. */
export interface DeviceServices {
  secureStorage: ItemStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  links: LinkSource;
  crypto: CryptoProvider;
  permissions: PermissionManager;
  pickers: Pickers;
  sharing: Sharing;
  display: Display;
  sockets: TcpSockets;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  CodeScanner: ComponentType<CodeScannerProps>;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  /** Fills its parent with a remote image that stays available offline. */
  CachedImage: ComponentType<{url: string}>;
}
