import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { enterTime, type TimePart } from '@/domain/alarms/timeEntry';
import { type TimeOfDay, twoDigits } from '@/domain/time';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Field } from '../Field';
import { playHaptic } from '../haptics';
import { adjustable } from '../keys';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Option, OptionGroup } from '../Option';
import { WHEEL_HEIGHT, WheelColumn } from './WheelColumn';

const PARTS = {
  hour: { count: 24, field: 'editor.typeHour', error: 'editor.badHour' },
  minute: { count: 60, field: 'editor.typeMinute', error: 'editor.badMinute' },
} as const;

/** The keyboard stays this long after the last digit, since "pm" may follow. */
const CLOSE_AFTER_MS = 900;

interface Typing {
  field: TimePart;
  text: string;
  /** The time when typing began. The whole text is read against it after each keystroke. */
  from: TimeOfDay;
  next: TimePart | null;
}

interface Props {
  time: TimeOfDay;
  onChange(change: Partial<TimeOfDay>): void;
}

/**
 * The time as two wheels. Tapping the middle of one opens the keyboard. The field lies hidden
 * behind the wheel and typing turns the wheel, so the time on screen is always the draft's.
 */
export function TimeWheel({ time, onChange }: Props) {
  const { t, uses24Hours, periodFirst, time: timeText } = useLocale();
  const hourField = useRef<TextInput>(null);
  const minuteField = useRef<TextInput>(null);
  const [typing, setTyping] = useState<Typing | null>(null);
  const [refused, setRefused] = useState<TimePart | null>(null);

  useEffect(() => {
    if (typing?.next !== null) return;
    const timer = setTimeout(() => Keyboard.dismiss(), CLOSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  function set(change: Partial<TimeOfDay>, refusal: TimePart | null = null) {
    Keyboard.dismiss();
    setRefused(refusal);
    onChange(change);
  }

  function type(field: TimePart, text: string) {
    const from = typing?.from ?? time;
    const entry = enterTime(field, text, from, uses24Hours);
    if ('refused' in entry) {
      playHaptic('error');
      return set(from, entry.refused);
    }
    setRefused(null);
    setTyping({ field, text, from, next: entry.next });
    onChange(entry.time);
  }

  const column = (part: TimePart, field: typeof hourField) => {
    const { count } = PARTS[part];
    const textOf = (value: number) =>
      part === 'hour' && !uses24Hours ? String(value % 12 || 12) : twoDigits(value);
    const active = typing !== null && (typing.next ?? 'minute') === part;
    return (
      <View style={styles.column}>
        <View style={[styles.window, styles.hidden]}>
          <Field
            ref={field}
            label={t(PARTS[part].field)}
            inputMode="numeric"
            value={typing?.field === part ? typing.text : ''}
            caretHidden
            onFocus={() => setTyping({ field: part, text: '', from: time, next: part })}
            onBlur={() => setTyping((current) => (current?.field === part ? null : current))}
            onChangeText={(text) => type(part, text)}
            style={styles.field}
          />
        </View>
        <View
          style={[styles.window, styles.recess, active && styles.active]}
          {...adjustable({
            label: t(`editor.${part}`),
            value: time[part],
            min: 0,
            max: count - 1,
            text: timeText(time),
            onStep: (step) => set({ [part]: (time[part] + step + count) % count }),
          })}
        />
        <WheelColumn
          value={time[part]}
          count={count}
          textOf={textOf}
          onChange={(value) => set({ [part]: value })}
          onPressCurrent={() => {
            // Back on Android hides the keyboard and leaves the focus. Only a new focus shows it.
            field.current?.blur();
            field.current?.focus();
          }}
        />
      </View>
    );
  };

  const periods = !uses24Hours && (
    <OptionGroup label={t('editor.period')} style={styles.periods}>
      {(['am', 'pm'] as const).map((period, half) => (
        <Option
          key={period}
          text={t(`time.${period}`)}
          selected={Math.floor(time.hour / 12) === half}
          onPress={() => set({ hour: (time.hour % 12) + 12 * half })}
        />
      ))}
    </OptionGroup>
  );

  return (
    <>
      <Row gap={space.xs} style={styles.wheel}>
        {periodFirst && periods}
        {column('hour', hourField)}
        <AppText aria-hidden digits size="numeral" color="secondary" style={styles.colon}>
          :
        </AppText>
        {column('minute', minuteField)}
        {!periodFirst && periods}
      </Row>
      {refused && <Notice text={t(PARTS[refused].error)} />}
    </>
  );
}

const WINDOW_HEIGHT = 64;

const styles = StyleSheet.create({
  wheel: { justifyContent: 'center' },
  column: { flex: 1, maxWidth: 96, height: WHEEL_HEIGHT },
  window: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (WHEEL_HEIGHT - WINDOW_HEIGHT) / 2,
    height: WINDOW_HEIGHT,
    borderRadius: radius.control,
  },
  recess: { backgroundColor: colors.recessed },
  hidden: { pointerEvents: 'none' },
  active: { borderWidth: 1.5, borderColor: colors.orange },
  field: { width: '100%', height: '100%', textAlign: 'center' },
  colon: { flexShrink: 0, paddingHorizontal: space.xs },
  periods: { flexDirection: 'column', width: 56, marginHorizontal: space.sm },
});
