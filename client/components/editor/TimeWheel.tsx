import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { type TimeOfDay, twoDigits } from '@/domain/time';
import { enterTime, type TimePart } from '@/domain/alarms/timeEntry';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Field } from '../Field';
import { buzz } from '../haptics';
import { adjustable } from '../keys';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Option, OptionGroup } from '../Option';
import { ROW_HEIGHT, WheelColumn } from './WheelColumn';

const PARTS = {
  hour: { count: 24, field: 'editor.typeHour', error: 'editor.badHour' },
  minute: { count: 60, field: 'editor.typeMinute', error: 'editor.badMinute' },
} as const;

interface Props {
  time: TimeOfDay;
  onChange(change: Partial<TimeOfDay>): void;
}

/** The time as two wheels. The middle of each can be tapped and typed into. */
export function TimeWheel({ time, onChange }: Props) {
  const { t, uses24Hours, periodFirst, time: timeText } = useLocale();
  const hourField = useRef<TextInput>(null);
  const minuteField = useRef<TextInput>(null);
  /** Each keystroke is read against the time as it stood when typing began. */
  const [typing, setTyping] = useState<{ part: TimePart; text: string; from: TimeOfDay } | null>(
    null,
  );
  const [refused, setRefused] = useState<TimePart | null>(null);

  function type(part: TimePart, text: string) {
    const from = typing?.text ? typing.from : time;
    const entry = enterTime(part, text, { ...time, [part]: from[part] }, uses24Hours);
    setRefused(entry ? null : part);
    setTyping({ part, text: entry ? text : '', from });
    onChange(entry?.time ?? { [part]: from[part] });
    if (!entry) buzz('error');
    else if (entry.next === null) (part === 'hour' ? hourField : minuteField).current?.blur();
    else if (entry.next !== part) minuteField.current?.focus();
  }

  const column = (part: TimePart, field: typeof hourField) => {
    const { count } = PARTS[part];
    const textOf = (value: number) =>
      twoDigits(part === 'hour' && !uses24Hours ? value % 12 || 12 : value);
    const active = typing?.part === part;
    return (
      <View style={styles.column}>
        <View
          style={[styles.window, styles.recess]}
          {...adjustable({
            label: t(`editor.${part}`),
            value: time[part],
            min: 0,
            max: count - 1,
            text: timeText(time),
            onStep: (step) => onChange({ [part]: (time[part] + step + count) % count }),
          })}
        />
        <WheelColumn
          value={time[part]}
          count={count}
          textOf={textOf}
          onChange={(value) => {
            setRefused(null);
            onChange({ [part]: value });
          }}
          onPressCurrent={() => field.current?.focus()}
        />
        <View style={[styles.window, active ? [styles.recess, styles.active] : styles.idle]}>
          <Field
            ref={field}
            label={t(PARTS[part].field)}
            typography={{ size: 'display', digits: true, maxScale: 0.92 }}
            inputMode="numeric"
            value={active ? typing.text : ''}
            placeholder={active ? textOf(time[part]) : undefined}
            caretHidden
            onFocus={() => setTyping({ part, text: '', from: time })}
            onBlur={() => setTyping((current) => (current?.part === part ? null : current))}
            onChangeText={(text) => type(part, text)}
            style={styles.field}
          />
        </View>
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
          onPress={() => onChange({ hour: (time.hour % 12) + 12 * half })}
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
  column: { flex: 1, maxWidth: 96, height: 3 * ROW_HEIGHT },
  window: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (3 * ROW_HEIGHT - WINDOW_HEIGHT) / 2,
    height: WINDOW_HEIGHT,
    borderRadius: radius.control,
  },
  recess: { backgroundColor: colors.recessed },
  idle: { pointerEvents: 'none' },
  active: { borderWidth: 1.5, borderColor: colors.orange },
  field: { width: '100%', height: '100%', textAlign: 'center' },
  colon: { flexShrink: 0, paddingHorizontal: space.xs },
  periods: { flexDirection: 'column', width: 56, marginHorizontal: space.sm },
});
