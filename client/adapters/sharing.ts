import { composeAsync, isAvailableAsync as canComposeMail } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/ports/device';

export const sharing: Sharing = {
  imageAs: 'tmpfile',
  shareImage: (uri, title) =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title }),
  async composeMail({ to, subject, body }) {
    if (!(await canComposeMail())) return false;
    await composeAsync({ recipients: [to], subject, body });
    return true;
  },
};
