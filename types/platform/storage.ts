export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows, if any. */
  query<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the encrypted database, creating it and its key on first use. */
  open(): Promise<SqlConnection>;
  /** Removes the database. Close its connection first. */
  delete(): Promise<void>;
}

/** Unencrypted: for preferences and caches, never health data. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export const SECRET_NAMES = ['databaseKey', 'clipKey', 'apiToken'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStore {
  /** Null when the secret does not exist. Rejects when it cannot be read. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  delete(name: SecretName): Promise<void>;
}

/** AES-256-GCM. Keys are hexadecimal strings. */
export interface Cipher {
  generateKey(): Promise<string>;
  encrypt(plaintext: Uint8Array, key: string): Promise<Uint8Array>;
  decrypt(ciphertext: Uint8Array, key: string): Promise<Uint8Array>;
}

/** All are excluded from cloud backup. `temporary` is emptied at launch. */
export const FILE_DIRECTORIES = ['clips', 'downloads', 'speech', 'temporary'] as const;
export type FileDirectory = (typeof FILE_DIRECTORIES)[number];

export interface FileLocation {
  directory: FileDirectory;
  name: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destination: FileLocation;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface FileStore {
  write(location: FileLocation, contents: Uint8Array | string): Promise<void>;
  read(location: FileLocation): Promise<Uint8Array>;
  /** Does nothing if the file does not exist. */
  delete(location: FileLocation): Promise<void>;
  /** Replaces `destination` if it exists. */
  move(source: FileLocation, destination: FileLocation): Promise<void>;
  list(directory: FileDirectory): Promise<{ name: string; sizeBytes: number }[]>;
  clear(directory: FileDirectory): Promise<void>;
  /** A URI of an existing file, for players, images and the share sheet. */
  getUri(location: FileLocation): Promise<string>;
  /**
   * Resolves with the HTTP status; only after 200 does `destination` hold the file. Rejects on a
   * network failure or abort, which may leave a partial file.
   */
  download(request: DownloadRequest): Promise<{ status: number }>;
}
