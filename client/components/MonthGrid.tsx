import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/theme';
import { addMonths, monthGrid } from '@/domain/calendar';
import { useLocale } from '@/locales/locale';

import { Announcer } from './Announcer';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  /** 'YYYY-MM', as are `first` and `last`, the months at which the arrows stop. */
  month: string;
  first?: string;
  last?: string;
  /** A line under the month's name. */
  summary?: string;
  onMonth(month: string): void;
  /** Gives a cell with `flex: 1`. Cells touch, so a band can run across them. */
  renderDay(date: string): ReactNode;
}

/** A month's heading with arrows, the weekday letters, and rows of days that the caller draws. */
export function MonthGrid({ month, first, last, summary, onMonth, renderDay }: Props) {
  const locale = useLocale();
  const [opening, setOpening] = useState<string | null>(month);
  if (opening !== null && opening !== month) setOpening(null);
  const arrow = (step: 1 | -1, disabled: boolean) => (
    <Touchable
      label={locale.t(step < 0 ? 'record.previousMonth' : 'record.nextMonth')}
      repeatable
      disabled={disabled}
      onPress={() => onMonth(addMonths(month, step))}
      style={styles.arrow}
    >
      <Icon
        name={step < 0 ? 'chevron-left' : 'chevron-right'}
        size={22}
        color={disabled ? 'faint' : 'text'}
      />
    </Touchable>
  );
  return (
    <View>
      <Announcer message={opening === null ? locale.month(month) : ''} />
      <Row gap={0}>
        {arrow(-1, first !== undefined && month <= first)}
        <Column fill center>
          <AppText center role="heading" aria-level={2} weight="heavy" maxScale={1.4}>
            {locale.month(month)}
          </AppText>
          {summary !== undefined && (
            <AppText center size="small" maxScale={1.4} color="secondary">
              {summary}
            </AppText>
          )}
        </Column>
        {arrow(1, last !== undefined && month >= last)}
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {locale.week.map((weekday) => (
          <AppText
            key={weekday}
            center
            size="caption"
            maxScale={1.3}
            color="secondary"
            style={styles.cell}
          >
            {locale.weekdayLetter(weekday)}
          </AppText>
        ))}
      </Row>
      {monthGrid(month, locale.firstWeekday).map((week, row) => (
        <Row key={row} gap={0}>
          {week.map((date, column) => (
            <Fragment key={column}>
              {date === null ? <View style={styles.cell} /> : renderDay(date)}
            </Fragment>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekdays: { marginVertical: space.xs },
  cell: { flex: 1 },
});
