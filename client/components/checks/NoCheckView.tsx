import type { PropsWithChildren } from 'react';

import { useLocale } from '@/locales/locale';
import { joinWithDots } from '@/locales/phrases';

import { useAnnouncement } from '../Announcer';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Page, PageScroll } from '../Page';
import { CapsHeading } from '../Section';

interface Props extends PropsWithChildren {
  label: string | undefined;
  icon: IconName;
  title: string;
  body: string;
  onClose(): void;
}

/** Shown when no check is open. It says what rings next, or that nothing does. */
export function NoCheckView({ label, onClose, ...message }: Props) {
  const { t } = useLocale();
  useAnnouncement(message.title);
  return (
    <Page
      header={
        <CapsHeading center maxScale={1.2}>
          {joinWithDots(t('check.title'), label)}
        </CapsHeading>
      }
      footer={<Button look="secondary" label={t('common.close')} onPress={onClose} />}
    >
      <PageScroll foot="footer">
        <EmptyState {...message} />
      </PageScroll>
    </Page>
  );
}
