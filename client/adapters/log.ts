import { File, Paths } from 'expo-file-system';

import { createLog } from './createLog';

/** Apart from AsyncStorage, whose failures it records. No backup takes the cache folder. */
const file = () => new File(Paths.cache, 'log.jsonl');

export const log = createLog(
  { read: async () => file().text(), write: (text) => file().write(text) },
  () => Date.now(),
);
