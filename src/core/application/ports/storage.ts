export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement with positional parameters. Returns [] when it yields no rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /**
   * Opens or creates the file. `encryptionKey` is a SQLCipher raw key, `x'<64 hex digits>'`.
   * A wrong key fails at the first read, not here.
   */
  open(encryptionKey: string): Promise<SqlConnection>;
  /** Removes the closed file and its journals. Succeeds when there is no file. */
  delete(): Promise<void>;
}

export interface KeyStore {
  /** Returns null only when no key is stored, and rejects when the store cannot be read. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  /** Succeeds when no key is stored. */
  deleteKey(): Promise<void>;
}
