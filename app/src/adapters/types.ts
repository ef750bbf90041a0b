import type { ComponentType } from 'react';
import type { MapAssetStore, MapViewProps } from './mapTypes';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of sessions that ended on this device and that the server has not yet revoked. */
  readEndedTokens(): Promise<string[]>;
  writeEndedTokens(tokens: string[]): Promise<void>;
}

export interface StoredRecord {
  collection: string;
  key: string;
  /** A JSON value. In a batch, null deletes the record. */
  value: unknown;
}

/** Durable storage for the replica and the outbox, partitioned by account. */
export interface RecordStore {
  readRecords(accountId: string): Promise<StoredRecord[]>;
  /** Applies all of `records` in order, or none. */
  writeBatch(accountId: string, records: StoredRecord[]): Promise<void>;
  deleteAccountRecords(accountId: string): Promise<void>;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  uri: string;
  byteCount: number;
}

export interface PhotoPicker {
  /** Resolves to [] when cancelled. Rejects with AppError `camera_permission_denied`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
  /** Consumes the result of a pickPhotos call during which Android killed the app. Resolves to [] when there is none. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}

/** Durable storage for resized photos, partitioned by account. */
export interface PhotoFileStore {
  saveFile(accountId: string, storageKey: string, sourceUri: string): Promise<void>;
  getFileUri(accountId: string, storageKey: string): Promise<string>;
  /** The value to append to FormData, or null when the file is absent. */
  getUploadPart(accountId: string, storageKey: string): Promise<Blob | null>;
  deleteFile(accountId: string, storageKey: string): Promise<void>;
  deleteAccountFiles(accountId: string): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** Wall-clock text with no time zone: YYYY-MM-DD or HH:mm. Empty when unset. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
}

export interface ContactsProvider {
  /** Resolves to null when cancelled. Rejects with AppError `contacts_permission_denied`. */
  pickContactName(): Promise<string | null>;
}

export interface ShareProvider {
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
  /** Deletes the files that shareFile wrote. They outlive that call, because the receiving app may read them later. */
  deleteSharedFiles(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Platform services that an entry point passes to the app. */
export interface Adapters {
  tokenStore: TokenStore;
  recordStore: RecordStore;
  photoPicker: PhotoPicker;
  photoFileStore: PhotoFileStore;
  contactsProvider: ContactsProvider;
  shareProvider: ShareProvider;
  crashReporter: CrashReporter;
  mapAssetStore: MapAssetStore;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MapView: ComponentType<MapViewProps>;
}
