import type { Ports } from '@/ports';

import { DAMAGED_PREFIX, damagedCopyKey, type Document, isDocumentKey, partKey } from './documents';
import { decode, encode, partsOf } from './format';
import { withoutSunrises } from './upgrades';

export type ReadProblem = 'unreadable' | 'newer';

export interface Reading<T> {
  /** Empty when there is a problem. */
  value: T;
  damaged: number;
  problem: ReadProblem | null;
}

/** Reads and writes documents. It never overwrites data that it has not parsed or backed up. */
export function createDocumentStore({
  storage,
  clock,
  log,
}: Pick<Ports, 'storage' | 'clock' | 'log'>) {
  /** What each readable document holds. */
  const stored = new Map<string, { value: object; parts: string[]; damaged: boolean }>();
  const listed = new Set<string>();
  const failed = new Set<string>();
  /** The keys known to hold no sunrise. */
  const searched = new Set<string>();

  /** Every key that storage has shown in this run, or null if it cannot be asked. */
  async function keys() {
    try {
      for (const key of await storage.keys()) listed.add(key);
      return [...listed];
    } catch (error) {
      log.error('read', error);
      return null;
    }
  }

  /** Null if it is unreadable. */
  async function readParts(key: string) {
    try {
      const first = await storage.read(key);
      // On iOS, AsyncStorage drops a key that it has failed to read, which then looks empty.
      if (first === null) return failed.has(key) && listed.has(key) ? null : [];
      const rest = Array.from({ length: partsOf(first) - 1 }, (_, index) =>
        partKey(key, index + 1),
      );
      const parts = [first, ...(await Promise.all(rest.map((one) => storage.read(one))))];
      return failed.has(key) && parts.includes(null) ? null : parts.map((part) => part ?? '');
    } catch (error) {
      log.error('read', error);
      failed.add(key);
      return null;
    }
  }

  async function read<T extends object>(document: Document<T>): Promise<Reading<T>> {
    const { key, empty } = document;
    const parts = await readParts(key);
    if (!parts) return { value: empty, damaged: 0, problem: 'unreadable' };
    const decoded =
      parts.length === 0 ? { value: empty, damaged: 0 } : decode(parts.join('\n'), document);
    if (decoded === 'newer') return { value: empty, damaged: 0, problem: 'newer' };
    stored.set(key, { value: decoded.value, parts, damaged: decoded.damaged > 0 });
    return { ...decoded, problem: null };
  }

  /** Does nothing for a document that was not read, or that holds this value already. */
  async function write<T extends object>(document: Document<T>, value: T) {
    const { key } = document;
    const old = stored.get(key);
    if (!old || (old.value === value && !old.damaged)) return;
    const parts = encode(value, document);
    const copyKey = damagedCopyKey(key, clock.now());
    for (const [index, part] of old.damaged ? old.parts.entries() : []) {
      await storage.write(partKey(copyKey, index), part);
    }
    // A write that reports a failure may have happened, so what is stored is unknown until all succeed.
    stored.set(key, { value: {}, parts: [], damaged: false });
    // The first part counts the others, so it goes last.
    for (const [index, part] of [...parts.entries()].reverse()) {
      if (part !== old.parts[index]) await storage.write(partKey(key, index), part);
    }
    stored.set(key, { value, parts, damaged: false });
  }

  /** Deletes a document of one part and its damaged copies, which takes no room to write. */
  async function erase<T extends object>({ key, empty }: Document<T>) {
    const copies = (await storage.keys()).filter((one) =>
      one.startsWith(`${DAMAGED_PREFIX}${key}/`),
    );
    for (const one of [...copies, key]) await storage.remove(one);
    stored.set(key, { value: empty, parts: [], damaged: false });
  }

  /** False if it cannot be read. A damaged copy that cannot be rewritten is deleted. */
  async function eraseSunrisesAt(key: string) {
    const text = await storage.read(key).catch((error) => {
      log.error('read', error);
      failed.add(key);
    });
    if (text === undefined) return false;
    if (text === null || withoutSunrises(text) === text) return true;
    const written = storage.write(key, withoutSunrises(text));
    await (key.startsWith(DAMAGED_PREFIX) ? written.catch(() => storage.remove(key)) : written);
    return true;
  }

  /** Takes the sunrises of format 1 out of every stored text. False if one could not be read. */
  async function eraseSunrises() {
    // Sorted, the damaged copies come first, and deleting them makes room for the rest.
    const all = (await storage.keys()).filter(isDocumentKey).sort();
    for (const key of all) {
      if (!searched.has(key) && (await eraseSunrisesAt(key))) searched.add(key);
    }
    for (const old of stored.values()) old.parts = old.parts.map(withoutSunrises);
    return all.every((key) => searched.has(key));
  }

  return { keys, read, write, erase, eraseSunrises };
}

export type DocumentStore = ReturnType<typeof createDocumentStore>;
