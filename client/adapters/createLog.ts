import * as v from 'valibot';

import { LOG_LENGTH, type LogEntry, logEntrySchema } from '@/domain/log';
import type { Log } from '@/ports/log';

interface LogFile {
  read(): Promise<string>;
  write(text: string): unknown;
}

const lineSchema = v.pipe(v.string(), v.parseJson(), logEntrySchema);

const entriesIn = (text: string) =>
  text
    .split('\n')
    .map((line) => v.safeParse(lineSchema, line))
    .flatMap((line) => (line.success ? line.output : []));

/** Only a TypeError's message is logged, since others can quote what the user typed. */
function describe(error: unknown) {
  if (!(error instanceof Error)) return typeof error;
  if (error instanceof TypeError) return `${error.name}: ${error.message}`;
  return 'code' in error ? String(error.code) : error.name;
}

/** If the file fails, the log continues in memory, since there is nowhere to report the failure. */
export function createLog(file: LogFile, now: () => number): Log {
  let entries: Promise<LogEntry[]> | undefined;
  const read = () => (entries ??= file.read().then(entriesIn, () => []));

  function add(added: LogEntry[]) {
    if (added.length === 0) return;
    entries = read().then((earlier) => [...earlier, ...added].slice(-LOG_LENGTH));
    entries
      .then((all) => file.write(all.map((entry) => JSON.stringify(entry)).join('\n')))
      .catch(() => {});
  }

  return {
    read,
    add,
    error: (during, error) =>
      add([{ at: now(), type: 'error', detail: `${during}: ${describe(error)}` }]),
  };
}
