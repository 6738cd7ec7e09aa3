/** Text by key. A read that fails rejects; it never passes for an empty one. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The keychain or keystore, which on iOS outlasts a reinstall. */
export type SecureStorage = Pick<Storage, 'read' | 'write'>;
