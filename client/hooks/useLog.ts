import { useEffect, useState } from 'react';

import { type LogLine, logLines } from '@/domain/log';
import { useLocale } from '@/locales/locale';
import { logText } from '@/locales/logPhrases';

import { useZone } from './useMoment';
import { usePorts } from './usePorts';
import { useAppSelector } from './useStore';

/** The log, newest first, read again after each rebooking pass. Null until it has been read. */
export function useLog() {
  const { log } = usePorts();
  const rebooking = useAppSelector((state) => state.system.rebooking);
  const [lines, setLines] = useState<LogLine[] | null>(null);
  useEffect(() => {
    void log.read().then((entries) => setLines(logLines(entries)));
  }, [log, rebooking]);
  return lines;
}

/** Gives a function that reads the log as plain text, which is empty if the log is. */
export function useLogText() {
  const { log, device } = usePorts();
  const { platform } = device.about();
  const locale = useLocale();
  const zone = useZone();
  return async () => logText(locale, logLines(await log.read()), { zone, platform });
}
