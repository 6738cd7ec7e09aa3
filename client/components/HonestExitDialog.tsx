import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { Dialog } from './Dialog';

interface Props {
  /** What else confirming does. */
  also?: string | false;
  secondCheckFollows?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** The confirm tap behind "I'm really up". Going back is the filled button. */
export function HonestExitDialog({ also, secondCheckFollows, onConfirm, onClose }: Props) {
  const { t } = useLocale();
  return (
    <Dialog
      atTop
      preferClose
      icon="sun"
      title={t('check.reallyUpTitle')}
      body={sentences(t(secondCheckFollows ? 'check.reallyUpSecond' : 'check.reallyUpBody'), also)}
      confirm={{ label: t('check.reallyUpConfirm'), onPress: onConfirm }}
      closeLabel={t('check.notYet')}
      onClose={onClose}
    />
  );
}
