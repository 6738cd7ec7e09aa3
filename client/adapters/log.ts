import { File, Paths } from 'expo-file-system';

import { createLog } from './createLog';

/** Kept outside AsyncStorage, whose failures it records. The cache folder is not backed up. */
const file = () => new File(Paths.cache, 'log.jsonl');

export const log = createLog(
  { read: async () => file().text(), write: (text) => file().write(text) },
  () => Date.now(),
);
