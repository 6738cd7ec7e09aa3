/** The alarms as the user has set them, and the mornings that follow. */
import { dayAt, instantOf, weekdayOfDay } from '../../support/calendar';

export const ringOn = ({ hour, minute }, day: number, zone: string) =>
  instantOf(day, hour * 60 + minute, zone);

const isPaused = ({ pause }, day: number) => pause && day >= pause.from && day < pause.until;

/** The alarm's first morning after an instant, or null. */
export function morningAfter(alarm, after: number, zone: string) {
  const { id, on, settings, onceDay } = alarm;
  const morningOn = (day: number) => ({ id, day, first: ringOn(settings, day, zone), settings });
  if (!on || alarm.isSpent) return null;
  if (onceDay !== null) return morningOn(onceDay).first > after ? morningOn(onceDay) : null;
  for (let day = dayAt({ now: after, zone }) - 1; ; day++) {
    const isChosen = settings.repeatDays.includes(weekdayOfDay(day)) && !isPaused(alarm, day);
    if (isChosen && morningOn(day).first > after) return morningOn(day);
  }
}

/** The pause, while it still leaves a morning out. */
export function runningPause({ pause, settings }, { now, zone }) {
  for (let day = pause?.from; day < pause?.until; day++) {
    if (settings.repeatDays.includes(weekdayOfDay(day)) && ringOn(settings, day, zone) > now)
      return pause;
  }
  return null;
}

/** `live` is the alarm's mornings that are under way. */
export function savedAlarm(id: string, old, chosen, live, moment) {
  const isAhead = (day: number) => ringOn(chosen, day, moment.zone) > moment.now;
  const isOnce = chosen.repeatDays.length === 0;
  const pickedDay =
    isOnce && chosen.pickedDay && isAhead(chosen.pickedDay) ? chosen.pickedDay : null;
  const same = live.find(
    ({ settings }) =>
      !settings.repeatDays.length &&
      settings.hour === chosen.hour &&
      settings.minute === chosen.minute,
  );
  const today = dayAt(moment);
  const settings = { ...chosen, pickedDay };
  return {
    id,
    settings,
    on: true,
    onceDay: isOnce ? (pickedDay ?? same?.day ?? today + Number(!isAhead(today))) : null,
    pause: old ? runningPause({ settings, pause: runningPause(old, moment) }, moment) : null,
  };
}
