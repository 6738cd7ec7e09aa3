import { useState } from 'react';

import { AlarmsDueSoon } from '@/components/checks/AlarmsDueSoon';
import { CheckView } from '@/components/checks/CheckView';
import { NoCheckView } from '@/components/checks/NoCheckView';
import { ResultView } from '@/components/checks/ResultView';
import { WakingCard } from '@/components/checks/WakingCard';
import { HonestExitDialog } from '@/components/HonestExitDialog';
import { Notices } from '@/components/Notice';
import { SECOND } from '@/domain/time';
import { useNextMorning } from '@/hooks/useAlarms';
import { useBackOverride } from '@/hooks/useBackOverride';
import { useMoment, useZone } from '@/hooks/useMoment';
import { useUrgentNotices } from '@/hooks/useNotices';
import { usePorts } from '@/hooks/usePorts';
import { useStreak } from '@/hooks/useRecord';
import {
  type LiveWaking,
  useAlarmsDueSoon,
  useLeaveWakeUp,
  useOpenCheck,
  useResult,
  useShownLabel,
  useWakeUpStage,
  useWaking,
} from '@/hooks/useWakeUp';
import { type Locale, useLocale } from '@/locales/locale';

/** What to say when the system holds no ring to come. */
function noRingText({ t }: Locale, { waking, awaitingPass }: LiveWaking) {
  if (waking.toCome.length === 0) return t('check.noBackup');
  return awaitingPass ? '' : t('check.backupNotBooked');
}

type CheckProps = NonNullable<ReturnType<typeof useOpenCheck>> & { live: LiveWaking };

function Check({ check, round, task, update, exitHonestly, live }: CheckProps) {
  const locale = useLocale();
  const { t, timeAt } = locale;
  const { motion, random } = usePorts();
  const { now, zone } = useMoment(SECOND, check.deadline);
  const [asking, setAsking] = useState(false);
  const { label, nextRing, secondCheckAt, secondCheckFollows } = live.waking;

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
        countdown={{
          title: t(secondCheckAt === null ? 'check.title' : 'check.second'),
          label,
          leftMs: check.deadline - now,
          totalMs: check.deadline - check.startedAt,
          after: after ?? { text: noRingText(locale, live) },
        }}
        startedAt={check.startedAt}
        round={round}
        rounds={check.rounds}
        method={check.method}
        task={task}
        onChange={update}
        exit={{ label: t('check.reallyUp'), onPress: () => setAsking(true) }}
        sensor={motion}
        random={random.fraction}
      />
      {asking && (
        <HonestExitDialog
          secondCheckFollows={secondCheckFollows}
          onConfirm={exitHonestly}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function NoCheck({ live }: { live: LiveWaking | null }) {
  const locale = useLocale();
  const { t, timeAt } = locale;
  const moment = useMoment();
  const frame = { label: useShownLabel(), onClose: useLeaveWakeUp() };
  if (!live) {
    return (
      <NoCheckView
        {...frame}
        icon="bell-off"
        title={t('check.overTitle')}
        body={t('check.overBody')}
      />
    );
  }
  const { phase, nextRing } = live.waking;
  const ringing = phase === 'ringing';
  const comesNext = nextRing
    ? t('check.ringsAgain', { time: timeAt(nextRing.fireAt, moment.zone) })
    : noRingText(locale, live);
  return (
    <NoCheckView
      {...frame}
      icon={ringing ? 'bell' : 'clock'}
      title={t(ringing ? 'check.ringingTitle' : 'check.timeUp')}
      body={ringing ? t('check.ringingBody') : comesNext}
    >
      <WakingCard {...live} moment={moment} />
    </NoCheckView>
  );
}

function Result({ live }: { live: LiveWaking | null }) {
  const result = useResult();
  const zone = useZone();
  const figures = { streak: useStreak(), next: useNextMorning(), zone };
  const notices = useUrgentNotices();
  const dueSoon = useAlarmsDueSoon();
  const leave = useLeaveWakeUp();
  return (
    result && (
      <ResultView
        {...result}
        {...figures}
        open={live?.waking.phase === 'beforeSecondCheck' ? live : null}
        notices={<Notices notices={notices} />}
        dueSoon={<AlarmsDueSoon {...dueSoon} zone={zone} />}
        onDone={leave}
      />
    )
  );
}

/** From a stopped ring to the result. The store opens and closes it; Back cannot leave a check. */
export function WakeUpScreen() {
  const stage = useWakeUpStage();
  const open = useOpenCheck();
  const live = useWaking();
  const leave = useLeaveWakeUp();
  useBackOverride(stage !== null, () => stage !== 'check' && leave());

  if (open && live) return <Check key={open.check.id} {...open} live={live} />;
  if (stage === 'waking') return <NoCheck live={live} />;
  return stage === 'result' && <Result live={live} />;
}
