import { useLocale } from '@/locales/locale';

import { useAnnouncement } from '../Announcer';
import { Button } from '../Button';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';

interface Props {
  /** When each of them rings, soonest first. */
  due: number[];
  skipped: number[];
  zone: string;
  onSkip(): void;
  onUndo(): void;
}

/** Offers to skip the alarms that would ring shortly after getting up. */
export function AlarmsDueSoon({ due, skipped, zone, onSkip, onUndo }: Props) {
  const { t, timeAt } = useLocale();
  const isDue = due.length > 0;
  const shown = isDue ? due : skipped;
  const count = shown.length;
  const title = t(isDue ? 'result.dueSoon' : 'result.skipped', { count });
  useAnnouncement(skipped.length > 0 ? title : '');

  const [first, ...later] = new Set(shown.map((at) => timeAt(at, zone)));
  const last = later.at(-1);
  if (!first) return null;
  const several = later.length > 1 ? 'result.timeSpan' : 'result.twoTimes';
  const skip = { label: t(count > 1 ? 'result.skipThem' : 'result.skipIt'), onPress: onSkip };
  const undo = { label: t('pause.undo'), onPress: onUndo };

  return (
    <CardList>
      <ListRow
        icon={isDue ? 'bell' : 'bell-off'}
        title={title}
        detail={last ? t(several, { first, last }) : first}
      >
        <Button small look="secondary" {...(isDue ? skip : undo)} />
      </ListRow>
    </CardList>
  );
}
