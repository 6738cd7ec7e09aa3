import { StyleSheet } from 'react-native';

import { type Alarm, occurrenceOn, type Pause, repeats } from '@/domain/alarms/alarm';
import { ladder } from '@/domain/rings/ladder';
import { useLocale } from '@/locales/locale';

import { Button } from '../Button';
import { Section } from '../Section';
import { DateRow } from './DateRow';
import { DaysOff } from './DaysOff';
import { DriftOffCard } from './DriftOffCard';
import { LabelField } from './LabelField';
import { MethodPicker } from './MethodPicker';
import type { TonePreview } from './PlayButton';
import { RepeatPicker } from './RepeatPicker';
import { SnoozeCard } from './SnoozeCard';
import { SoundCard } from './SoundCard';
import { TimeCard, type TimeCardProps } from './TimeCard';

interface Props extends TimeCardProps {
  /** The alarm that saving would give, and the date of its morning. */
  alarm: Alarm;
  date: string;
  preview: TonePreview;
  /** Leaves out what starts below the screen's edge. */
  topOnly: boolean;
  onPause(pause: Pause | null): void;
  onTry(): void;
}

/** Every setting of an alarm. Children go under the sunrise strip. */
export function AlarmForm({ alarm, date, preview, topOnly, onPause, onTry, ...timeCard }: Props) {
  const { settings, moment, onChange } = timeCard;
  const { t } = useLocale();
  return (
    <>
      <TimeCard {...timeCard} />
      <Section title={t('editor.repeat')}>
        <RepeatPicker
          days={settings.repeatDays}
          onChange={(repeatDays) => onChange({ repeatDays })}
        />
        {repeats(alarm) ? (
          <DaysOff alarm={alarm} nextDate={date} moment={moment} onChange={onPause} />
        ) : (
          <DateRow
            alarm={alarm}
            date={date}
            moment={moment}
            onChange={(pickedDate) => onChange({ pickedDate })}
          />
        )}
      </Section>
      <Section
        title={t('check.title')}
        aside={
          <Button
            small
            look="link"
            icon="play"
            label={t('editor.tryIt')}
            onPress={onTry}
            style={styles.aside}
          />
        }
      >
        <MethodPicker
          checkMethod={settings.checkMethod}
          rounds={settings.rounds}
          topOnly={topOnly}
          onChange={onChange}
        />
      </Section>
      {!topOnly && (
        <>
          <Section title={t('editor.sound')}>
            <SoundCard
              toneId={settings.toneId}
              intensity={settings.intensity}
              preview={preview}
              onChange={onChange}
            />
          </Section>
          <Section title={t('editor.snooze')}>
            <SnoozeCard
              snoozeMin={settings.snoozeMin}
              snoozeLimit={settings.snoozeLimit}
              onChange={onChange}
            />
          </Section>
          <Section title={t('editor.driftOff')}>
            <DriftOffCard
              windowMin={settings.windowMin}
              backupCount={settings.backupCount}
              secondCheckMin={settings.secondCheckMin}
              steps={ladder(settings, occurrenceOn(settings, date, moment.zone).firstRingAt)}
              zone={moment.zone}
              onChange={onChange}
            />
          </Section>
          <Section title={t('editor.label')}>
            <LabelField label={settings.label} onChange={(label) => onChange({ label })} />
          </Section>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aside: { marginVertical: -10 },
});
