import { useState } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';

import { weekOf } from '@/domain/calendar';
import { medianTimeToRise, streakIn } from '@/domain/record/record';
import { monthOf } from '@/domain/time';
import { chartWeek, WEEK_IMAGE } from '@/domain/record/weekChart';
import { useLocale } from '@/locales/locale';
import type { Sharing } from '@/ports/device';
import { selectLatestEvents } from '@/store/selectors/record';
import type { AsyncThunk, RootState } from '@/store/state';
import { readBackUntil } from '@/store/thunks/history';

import { useZone } from './useMoment';
import { usePorts } from './usePorts';
import { useAppDispatch } from './useStore';
import { useSunrise } from './useSunrise';

/** A week's events, and the streak as it stood when that week ended. */
const readWeek = (dates: string[]) =>
  (async (dispatch, getState) => {
    const upToWeek = (state: RootState) =>
      selectLatestEvents(state).filter((event) => dates.some((date) => event.date <= date));
    const isRead = (state: RootState) =>
      !dates.some((date) => state.history.unread.includes(monthOf(date)));
    await dispatch(
      readBackUntil((state) => isRead(state) && streakIn(upToWeek(state)).reachedMiss),
    );
    const events = upToWeek(getState());
    return {
      events: events.filter(({ date }) => dates.includes(date)),
      streak: streakIn(events).days,
    };
  }) satisfies AsyncThunk<unknown>;

async function capture(view: View, result: Sharing['imageAs']) {
  const { captureRef } = await import('react-native-view-shot');
  // iOS takes the size in points, and the others in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const { width, height } = WEEK_IMAGE;
  return captureRef(view, { format: 'png', result, width: width / scale, height: height / scale });
}

/** Starting an export gives a `week` to draw. Handing the drawn view to `share` ends it. */
export function useWeekExport() {
  const dispatch = useAppDispatch();
  const { sharing } = usePorts();
  const { t } = useLocale();
  const zone = useZone();
  const { sunriseOf } = useSunrise();
  const [failed, setFailed] = useState(false);

  async function describe(date: string) {
    const dates = weekOf(date);
    const { events, streak } = await dispatch(readWeek(dates));
    return {
      chart: chartWeek(dates, events, sunriseOf, zone),
      median: medianTimeToRise(events),
      streak,
    };
  }
  const [week, setWeek] = useState<Awaited<ReturnType<typeof describe>> | null>(null);

  return {
    week,
    failed,
    start(date: string) {
      setFailed(false);
      void describe(date).then(setWeek);
    },
    share: (view: View) =>
      capture(view, sharing.imageAs)
        .then((uri) => sharing.shareImage(uri, t('week.title')))
        .catch(() => setFailed(true))
        .finally(() => setWeek(null)),
  };
}
