import type { PropsWithChildren } from 'react';

import { useLocale } from '@/locales/locale';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Page } from './Page';
import { TitleBar } from './TitleBar';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  onClose(): void;
}

/** A read-only page with a Close button. */
export function ClosablePage({ icon, title, onClose, children }: Props) {
  const { t } = useLocale();
  const close = (
    <Button iconOnly look="quiet" icon="x" label={t('common.close')} onPress={onClose} />
  );
  return <Page header={<TitleBar icon={icon} title={title} end={close} />}>{children}</Page>;
}
