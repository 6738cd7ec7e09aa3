import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { WakingCard } from '@/components/checks/WakingCard';
import { CheckView } from '@/components/checks/CheckView';
import { LapsedView } from '@/components/checks/LapsedView';
import { ResultView } from '@/components/checks/ResultView';
import { HonestExitDialog } from '@/components/HonestExitDialog';
import { Notices } from '@/components/Notice';
import { SECOND } from '@/domain/time';
import { useNextMorning } from '@/hooks/useAlarms';
import { useMoment, useZone } from '@/hooks/useMoment';
import { usePorts } from '@/hooks/usePorts';
import { useStreak } from '@/hooks/useRecord';
import { useTrouble } from '@/hooks/useTrouble';
import {
  useOpenCheck,
  useLeaveWakeUp,
  useWaking,
  useResult,
  useWakeUpStage,
  useShownLabel,
} from '@/hooks/useWakeUp';
import { useLocale } from '@/locales/locale';

function Check({
  check,
  label,
  round,
  task,
  nextRing,
  update,
  exitHonestly,
}: NonNullable<ReturnType<typeof useOpenCheck>>) {
  const { t, timeAt } = useLocale();
  const { motion, random } = usePorts();
  const { now, zone } = useMoment(SECOND, check.deadline);
  const [asking, setAsking] = useState(false);

  const after = nextRing && {
    text:
      nextRing.kind === 'main'
        ? t('check.snoozeEndsAt')
        : t('check.backupAt', { kind: t(`kind.${nextRing.kind}`) }),
    ring: { time: timeAt(nextRing.fireAt, zone), intensity: nextRing.intensity },
  };
  return (
    <>
      <CheckView
        key={round}
        label={label}
        leftMs={check.deadline - now}
        totalMs={check.deadline - check.startedAt}
        after={after ?? { text: t('check.noBackup') }}
        method={check.method}
        task={task}
        onChange={update}
        exit={{ label: t('check.reallyUp'), onPress: () => setAsking(true) }}
        sensor={motion}
        random={random.fraction}
      />
      {asking && <HonestExitDialog onConfirm={exitHonestly} onClose={() => setAsking(false)} />}
    </>
  );
}

function Lapsed() {
  const { t } = useLocale();
  const live = useWaking();
  const moment = useMoment();
  const frame = { label: useShownLabel(), onClose: useLeaveWakeUp() };
  if (!live)
    return (
      <LapsedView {...frame} icon="moon" title={t('check.overTitle')} body={t('check.overBody')} />
    );
  const ringing = live.waking.phase === 'ringing';
  return (
    <LapsedView
      {...frame}
      icon={ringing ? 'bell' : 'clock'}
      title={t(ringing ? 'check.ringingTitle' : 'check.timeUp')}
      body={t('check.timeUpBody')}
    >
      <WakingCard {...live} moment={moment} />
    </LapsedView>
  );
}

function Result() {
  const result = useResult();
  const figures = {
    streak: useStreak(),
    nextRingAt: useNextMorning()?.firstRingAt ?? null,
    zone: useZone(),
  };
  const notices = useTrouble();
  const leave = useLeaveWakeUp();
  return (
    result && (
      <ResultView {...result} {...figures} onDone={leave}>
        <Notices notices={notices} />
      </ResultView>
    )
  );
}

/** From a stopped ring to the result. The store opens and closes it; Back cannot leave a check. */
export default function WakeUpScreen() {
  const stage = useWakeUpStage();
  const active = useOpenCheck();
  const leave = useLeaveWakeUp();
  usePreventRemove(stage !== null, () => stage !== 'check' && leave());

  if (active) return <Check key={active.check.id} {...active} />;
  if (stage === 'waking') return <Lapsed />;
  return stage === 'result' && <Result />;
}
