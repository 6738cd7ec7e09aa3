import type { PropsWithChildren } from 'react';

import { useLocale } from '@/locales/locale';
import { joinWithDots } from '@/locales/phrases';

import { Section } from '../Section';

/** Headed "Tomorrow · Fri, Mar 19". */
export function DaySection({
  date,
  today,
  children,
}: PropsWithChildren<{ date: string; today: string }>) {
  const { nearDay, day } = useLocale();
  return <Section title={joinWithDots(nearDay(date, today), day(date))}>{children}</Section>;
}
