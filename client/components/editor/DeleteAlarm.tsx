import { useState } from 'react';

import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { HonestExitDialog } from '../HonestExitDialog';

interface Props {
  /** Deleting would end a morning under way, so it asks whether the user is up. */
  live: boolean;
  lockedOut: boolean;
  onDelete(): void;
}

export function DeleteAlarm({ live, lockedOut, onDelete }: Props) {
  const { t } = useLocale();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button
        look="danger"
        icon="trash-2"
        label={t('editor.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && !live && (
        <Dialog
          icon="trash-2"
          accent="red"
          title={t('editor.deleteTitle')}
          body={sentences(t('editor.deleteBody'), lockedOut && t('editor.deleteLocked'))}
          confirm={{ label: t('editor.deleteConfirm'), onPress: onDelete }}
          closeLabel={t('common.cancel')}
          onClose={close}
        />
      )}
      {asking && live && (
        <HonestExitDialog
          also={sentences(t('editor.deleteToo'), lockedOut && t('editor.deleteLocked'))}
          onConfirm={onDelete}
          onClose={close}
        />
      )}
    </>
  );
}
