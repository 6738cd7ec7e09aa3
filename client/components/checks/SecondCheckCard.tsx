import { View } from 'react-native';

import { localTime } from '@/domain/time';
import type { WakingSummary } from '@/domain/waking/summary';
import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ClockText } from '../ClockText';
import { CapsHeading } from '../Section';

export interface WakingStatus {
  waking: WakingSummary;
  /** A rebooking pass is running, so a ring that is not booked yet is not shown as missing. */
  awaitingPass: boolean;
  canNotify: boolean;
}

interface Props extends WakingStatus {
  zone: string;
}

/** When the second check comes, and what rings without it. */
export function SecondCheckCard({ waking, awaitingPass, canNotify, zone }: Props) {
  const { t, timeAt } = useLocale();
  const { secondCheckAt, nextRing: ring } = waking;
  if (secondCheckAt === null) return null;
  const otherwise = ring
    ? t('waking.otherwise', { kind: t(`kind.${ring.kind}`), time: timeAt(ring.fireAt, zone) })
    : !awaitingPass && t('check.backupNotBooked');
  return (
    <Card lead>
      <View>
        <CapsHeading>{t('check.second')}</CapsHeading>
        <ClockText time={localTime(secondCheckAt, zone)} size="display" />
      </View>
      <AppText color="secondary">
        {sentences(t(canNotify ? 'waking.quietNotice' : 'waking.noNotice'), otherwise)}
      </AppText>
    </Card>
  );
}
