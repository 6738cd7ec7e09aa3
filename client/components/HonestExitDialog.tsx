import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { Dialog } from './Dialog';

interface Props {
  /** What else confirming does. */
  also?: string | false;
  onConfirm(): void;
  onClose(): void;
}

/** The confirm tap behind "I'm really up". */
export function HonestExitDialog({ also, onConfirm, onClose }: Props) {
  const { t } = useLocale();
  return (
    <Dialog
      atTop
      icon="sun"
      accent="green"
      title={t('check.reallyUpTitle')}
      body={sentences(t('check.reallyUpBody'), also)}
      confirm={{ label: t('check.reallyUpConfirm'), onPress: onConfirm }}
      closeLabel={t('check.notYet')}
      onClose={onClose}
    />
  );
}
