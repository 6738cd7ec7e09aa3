import { useState } from 'react';

import type { Alarm } from '@/domain/alarms/alarm';
import { nextDateWith } from '@/domain/alarms/arm';
import { dateAt, type Moment } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { joinWithDots } from '@/locales/phrases';

import { DaySheet } from '../alarms/DaySheet';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';

interface Props {
  alarm: Alarm;
  date: string;
  moment: Moment;
  /** Null is the next date with the alarm's time. */
  onChange(pickedDate: string | null): void;
}

/** The date of a one-time alarm. */
export function DateRow({ alarm, date, moment, onChange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const [picking, setPicking] = useState(false);
  const today = dateAt(moment.now, moment.zone);
  const near = locale.nearDay(date, today);
  return (
    <>
      <CardList>
        <ListRow
          icon="calendar"
          title={t('editor.date')}
          value={near ? joinWithDots(near, locale.monthDay(date)) : locale.relativeDay(date, today)}
          onPress={() => setPicking(true)}
        />
      </CardList>
      {picking && (
        <DaySheet
          title={t('editor.date')}
          hint={t('editor.dateHint')}
          moment={moment}
          first={nextDateWith(alarm, moment)}
          initial={date}
          describe={(day) =>
            t('editor.ringsAt', { day: locale.day(day), time: locale.time(alarm) })
          }
          confirmLabel={t('common.done')}
          onConfirm={onChange}
          clear={
            alarm.pickedDate === null
              ? null
              : { label: t('editor.clearDate'), onPress: () => onChange(null) }
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
