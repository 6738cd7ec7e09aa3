import { alarmsDueSoon } from '@/domain/waking/result';

import type { RootState } from '../state';
import { selectAlarmList } from './alarms';
import { createSelector } from './createSelector';

export const selectResult = ({ session: { wakeUp } }: RootState) =>
  wakeUp?.view === 'result' ? wakeUp : null;

export const selectAlarmsDueSoon = createSelector(
  [selectAlarmList, (state) => state.agenda.waking, (state) => state.clock.now],
  alarmsDueSoon,
);
