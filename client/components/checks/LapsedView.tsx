import type { PropsWithChildren } from 'react';

import { useLocale } from '@/locales/locale';

import { useAnnouncement } from '../Announcer';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Page, PageScroll } from '../Page';
import { Eyebrow } from '../Section';
import { useArmed } from '../useArmed';

interface Props extends PropsWithChildren {
  heading: string;
  icon: IconName;
  title: string;
  body: string;
  onClose(): void;
}

/** The check's frame with no check to take: what comes next, or that nothing does. */
export function LapsedView({ heading, onClose, ...message }: Props) {
  const { t } = useLocale();
  useAnnouncement(message.title);
  return (
    <Page
      header={
        <Eyebrow center maxScale={1.2}>
          {heading}
        </Eyebrow>
      }
      footer={
        <Button look="secondary" inert={!useArmed()} label={t('common.close')} onPress={onClose} />
      }
    >
      <PageScroll foot="footer">
        <EmptyState {...message} />
      </PageScroll>
    </Page>
  );
}
