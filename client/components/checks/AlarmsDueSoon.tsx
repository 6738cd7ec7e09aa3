import { useState } from 'react';

import { useLocale } from '@/locales/locale';

import { useAnnouncement } from '../Announcer';
import { Button } from '../Button';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';

interface Props {
  /** When each of them rings, soonest first. */
  times: number[];
  zone: string;
  onSkip(): void;
}

/** Offers to skip the alarms that would ring shortly after getting up. */
export function AlarmsDueSoon({ times, zone, onSkip }: Props) {
  const { t, timeAt } = useLocale();
  const [skipped, setSkipped] = useState<number[]>([]);
  const due = times.length > 0;
  const shown = due ? times : skipped;
  const count = shown.length;
  const title = t(due ? 'result.dueSoon' : 'result.skipped', { count });
  useAnnouncement(skipped.length > 0 ? title : '');

  const [first, ...later] = new Set(shown.map((at) => timeAt(at, zone)));
  const last = later.at(-1);
  if (!first) return null;
  const several = later.length > 1 ? 'result.timeSpan' : 'result.twoTimes';

  function skip() {
    setSkipped(times);
    onSkip();
  }

  return (
    <CardList>
      <ListRow
        icon={due ? 'bell' : 'bell-off'}
        title={title}
        detail={last ? t(several, { first, last }) : first}
      >
        {due && (
          <Button
            small
            look="secondary"
            label={t(count > 1 ? 'result.skipThem' : 'result.skipIt')}
            onPress={skip}
          />
        )}
      </ListRow>
    </CardList>
  );
}
