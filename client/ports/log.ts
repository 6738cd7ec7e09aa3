import type { LogEntry } from '@/domain/log';

/** The latest entries, kept on the phone. Writing never fails and is never waited for. */
export interface Log {
  add(entries: LogEntry[]): void;
  /** `during` names the step that failed. */
  error(during: string, error: unknown): void;
  /** Oldest first. */
  read(): Promise<LogEntry[]>;
}
