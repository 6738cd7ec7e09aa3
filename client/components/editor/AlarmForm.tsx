import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { AlarmSettings, Occurrence } from '@/domain/alarms/alarm';
import { presetOf } from '@/domain/alarms/repeatPresets';
import { ladder } from '@/domain/rings/ladder';
import type { Sunrise } from '@/domain/sun/sunrise';
import type { Moment } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { dotted } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { RingLadder } from '../RingLadder';
import { Eyebrow, Section } from '../Section';
import { DriftOffCard } from './DriftOffCard';
import { LabelField } from './LabelField';
import { MethodPicker } from './MethodPicker';
import { RepeatPicker } from './RepeatPicker';
import { SoundCard } from './SoundCard';
import { SunriseStrip } from './SunriseStrip';
import { TimeWheel } from './TimeWheel';

interface Props extends PropsWithChildren {
  draft: AlarmSettings;
  /** The morning that saving would book first. */
  next: Occurrence;
  moment: Moment;
  sunrise: Sunrise;
  onChange(change: Partial<AlarmSettings>): void;
  onTry(): void;
}

/** Every setting of an alarm. Children go under the sunrise strip. */
export function AlarmForm({
  draft,
  next,
  moment: { now, zone },
  sunrise,
  onChange,
  onTry,
  children,
}: Props) {
  const { t, timeLeft } = useLocale();
  const time = { hour: draft.hour, minute: draft.minute };
  const preset = presetOf(draft.repeatDays);
  return (
    <>
      <Card lead style={styles.time}>
        <TimeWheel time={time} onChange={onChange} />
        <SunriseStrip alarm={time} sunrise={sunrise} zone={zone} />
        {children}
      </Card>
      <Section
        title={t('editor.repeat')}
        aside={
          <AppText size="small" color="secondary">
            {dotted(
              preset && t(`repeat.${preset}`),
              t('editor.ringsIn', { duration: timeLeft(next.firstRingAt - now) }),
            )}
          </AppText>
        }
      >
        <RepeatPicker days={draft.repeatDays} onChange={(repeatDays) => onChange({ repeatDays })} />
      </Section>
      <Section title={t('check.title')}>
        <MethodPicker
          method={draft.checkMethod}
          onChange={(checkMethod) => onChange({ checkMethod })}
          onTry={onTry}
        />
      </Section>
      <Section title={t('editor.label')}>
        <LabelField label={draft.label} onChange={(label) => onChange({ label })} />
      </Section>
      <Section title={t('editor.sound')}>
        <SoundCard toneId={draft.toneId} intensity={draft.intensity} onChange={onChange} />
      </Section>
      <Section title={t('editor.driftOff')}>
        <DriftOffCard
          snoozeMin={draft.snoozeMin}
          windowMin={draft.windowMin}
          backupCount={draft.backupCount}
          onChange={onChange}
        />
      </Section>
      <Card style={styles.ladder}>
        <Eyebrow>{t('editor.willBook')}</Eyebrow>
        <RingLadder steps={ladder(draft, next.firstRingAt)} zone={zone} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingTop: space.xs, paddingBottom: 10, paddingHorizontal: space.md, gap: space.xs },
  ladder: { gap: space.md },
});
