import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/Card';
import { ClosablePage } from '@/components/ClosablePage';
import { EmptyState } from '@/components/EmptyState';
import { usePageContent } from '@/components/Page';
import { DaySection } from '@/components/reliability/DaySection';
import { LogRow } from '@/components/reliability/LogRow';
import type { StackProps } from '@/constants/routes';
import { linesByDay } from '@/domain/log';
import { dateAt } from '@/domain/time';
import { useLog } from '@/hooks/useLog';
import { useMoment } from '@/hooks/useMoment';
import { usePorts } from '@/hooks/usePorts';
import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

const LINES_ON_SCREEN = 10;

/** A day can have one line or dozens. */
function daysOnScreen(days: { lines: unknown[] }[]) {
  let lines = 0;
  const last = days.findIndex((day) => (lines += day.lines.length) >= LINES_ON_SCREEN);
  return last < 0 ? days.length : last + 1;
}

export function WhatHappenedScreen({ navigation }: StackProps<'WhatHappened'>) {
  const { t } = useLocale();
  const lines = useLog();
  const { now, zone } = useMoment();
  const { platform } = usePorts().device.about();
  const content = usePageContent('screenEdge');
  const days = lines && linesByDay(lines, zone);
  return (
    <ClosablePage icon="list" title={t('log.title')} onClose={navigation.goBack}>
      {days && (
        <FlatList
          tabIndex={0}
          data={days}
          initialNumToRender={daysOnScreen(days)}
          windowSize={3}
          contentContainerStyle={content}
          ListFooterComponent={
            <AppText center size="caption" color="secondary">
              {sentences(platform === 'ios' && t('log.presumed'), t('log.kept'))}
            </AppText>
          }
          ListEmptyComponent={
            <EmptyState icon="list" title={t('log.emptyTitle')} body={t('log.emptyBody')} />
          }
          renderItem={({ item }) => (
            <DaySection date={item.date} today={dateAt(now, zone)}>
              <CardList>
                {item.lines.map((line, index) => (
                  <LogRow key={index} line={line} zone={zone} platform={platform} />
                ))}
              </CardList>
            </DaySection>
          )}
        />
      )}
    </ClosablePage>
  );
}
