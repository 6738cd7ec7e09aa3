import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, space, tint, TOUCH_TARGET } from '@/constants/theme';
import { lastPickableDate } from '@/domain/alarms/arm';
import { monthGrid } from '@/domain/calendar';
import { dateAt, type Moment, monthOf } from '@/domain/time';
import { useLocale } from '@/locales/locale';

import { useAnnouncement } from '../Announcer';
import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { Column, Row } from '../Layout';
import { MonthGrid } from '../MonthGrid';
import { Overlay } from '../Overlay';
import { useScreenLayout } from '../useScreenLayout';
import { PickableDay } from './PickableDay';

const MOST_WEEKS = 6;

interface Props {
  title: string;
  /** Shown until a day is picked. */
  hint: string;
  moment: Moment;
  /** The first date that can be picked. */
  first: string;
  initial: string | null;
  /** The dates from this one up to the one picked are drawn as a band. */
  bandFrom?: string;
  /** What picking a date would mean. */
  describe(date: string): string;
  confirmLabel: string;
  onConfirm(date: string): void;
  /** Clears a date picked earlier. */
  clear: ButtonAction | null;
  onClose(): void;
}

/** Picks a day up to a year ahead: the end of a pause, or the date of a one-time alarm. */
export function DaySheet(props: Props) {
  const { title, hint, moment, first, initial, bandFrom, describe, clear, onClose } = props;
  const { t, firstWeekday } = useLocale();
  const { top, bottom, short, largeText } = useScreenLayout();
  const [chosen, setChosen] = useState(initial);
  const [month, setMonth] = useState(monthOf(initial ?? first));
  // The first date moves on if the alarm's time passes while the sheet is open.
  const picked = chosen !== null && chosen >= first ? chosen : null;
  const last = lastPickableDate(moment);
  const outcome = picked ? describe(picked) : '';
  useAnnouncement(outcome);
  // Every month is given the same height, so that the arrows stay under the finger.
  const spare = (MOST_WEEKS - monthGrid(month, firstWeekday).length) * TOUCH_TARGET;
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet}>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: spare }]}>
            <Column gap={2} style={styles.texts}>
              <AppText role="heading" size={short ? 'heading' : 'title'} maxScale={1.3}>
                {title}
              </AppText>
              <AppText size="small" maxScale={1.5} color="secondary">
                {hint}
              </AppText>
            </Column>
            <MonthGrid
              month={month}
              first={monthOf(first)}
              last={monthOf(last)}
              onMonth={setMonth}
              renderDay={(date) => (
                <PickableDay
                  date={date}
                  isToday={date === dateAt(moment.now, moment.zone)}
                  picked={date === picked}
                  inBand={Boolean(bandFrom && picked && date >= bandFrom && date < picked)}
                  disabled={date < first || date > last}
                  onPress={setChosen}
                />
              )}
            />
          </ScrollView>
          <Column gap={space.sm} style={styles.foot}>
            <View style={styles.outcome}>
              <AppText center size="small" weight="semibold" maxScale={1.3}>
                {outcome}
              </AppText>
            </View>
            <Row>
              <Button
                small={largeText}
                look="secondary"
                label={t('common.cancel')}
                onPress={onClose}
                style={styles.half}
              />
              <Button
                small={largeText}
                label={props.confirmLabel}
                disabled={!picked}
                onPress={closing(() => picked && props.onConfirm(picked))}
                style={styles.half}
              />
            </Row>
            {clear && (
              <Button small look="link" label={clear.label} onPress={closing(clear.onPress)} />
            )}
          </Column>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    backgroundColor: tint('black', 0.7),
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { paddingTop: space.lg, paddingHorizontal: space.sm },
  texts: { paddingHorizontal: space.md },
  foot: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  outcome: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  half: { flex: 1 },
});
