import type { Ports } from '@/ports';

import { asideKey, type Document } from './documents';
import { decode, encode } from './format';

export type ReadProblem = 'unreadable' | 'newer';

export interface Reading<T> {
  /** Empty when there is a problem. */
  value: T;
  damaged: number;
  problem: ReadProblem | null;
}

/** Reads and writes documents, and never overwrites bytes that it has not understood or copied. */
export function createDocumentStore({ storage, clock }: Pick<Ports, 'storage' | 'clock'>) {
  /** What each readable key holds. */
  const stored = new Map<string, { value: object; text: string | null; damaged: boolean }>();

  async function read<T extends object>(document: Document<T>): Promise<Reading<T>> {
    const { key, empty } = document;
    let text;
    try {
      text = await storage.read(key);
    } catch {
      return { value: empty, damaged: 0, problem: 'unreadable' };
    }
    const decoded = text === null ? { value: empty, damaged: 0 } : decode(text, document);
    if (decoded === 'newer') return { value: empty, damaged: 0, problem: 'newer' };
    stored.set(key, { value: decoded.value, text, damaged: decoded.damaged > 0 });
    return { ...decoded, problem: null };
  }

  /** Does nothing for a key that was not read, or that holds this value already. */
  async function write<T extends object>(document: Document<T>, value: T) {
    const { key } = document;
    const old = stored.get(key);
    if (!old || (old.value === value && !old.damaged)) return;
    const text = encode(value, document);
    if (old.damaged) await storage.write(asideKey(key, clock.now()), old.text ?? '');
    if (text !== old.text) await storage.write(key, text);
    stored.set(key, { value, text, damaged: false });
  }

  return { read, write };
}

export type DocumentStore = ReturnType<typeof createDocumentStore>;
