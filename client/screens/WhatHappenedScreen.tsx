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

export function WhatHappenedScreen({ navigation }: StackProps<'WhatHappened'>) {
  const { t } = useLocale();
  const lines = useLog();
  const { now, zone } = useMoment();
  const { platform } = usePorts().device.about();
  const content = usePageContent('screenEdge');
  return (
    <ClosablePage icon="list" title={t('log.title')} onClose={navigation.goBack}>
      {lines && (
        <FlatList
          tabIndex={0}
          data={linesByDay(lines, zone)}
          initialNumToRender={4}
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
