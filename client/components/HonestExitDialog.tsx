import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { Dialog } from './Dialog';

interface Props {
  /** An extra sentence about a side effect of confirming. */
  also?: string | false;
  secondCheckFollows?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms "I'm really up". The primary button goes back. */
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
