import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import { sharing } from '@/adapters/sharing';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const mail = { to: 'help@surerise.example', subject: 'Surerise', body: 'Version 1' };

beforeEach(() => jest.resetAllMocks());

test('an image is shared as a PNG', async () => {
  await sharing.shareImage('file:///week.png', 'My week');

  expect(shareAsync).toHaveBeenCalledWith('file:///week.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'My week',
  });
});

test('the composer opens with the mail filled in', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);

  expect(await sharing.composeMail(mail)).toBe(true);
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [mail.to],
    subject: mail.subject,
    body: mail.body,
  });
});

test('a phone with no mail account says so and opens nothing', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await sharing.composeMail(mail)).toBe(false);
  expect(composeAsync).not.toHaveBeenCalled();
});
