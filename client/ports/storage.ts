/** Key-value storage. A failed read rejects, and is never reported as empty. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The keychain or keystore, which on iOS outlasts a reinstall. */
export type SecureStorage = Pick<Storage, 'read' | 'write'>;
