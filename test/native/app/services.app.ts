/** Each service answering, refusing and hanging, through its real adapter. */
import { fireEvent, screen } from '@testing-library/react-native';

import { device } from '@/adapters/device';
import { log } from '@/adapters/log';

import { onNewPhone, phone, press, wait } from './phone';
import { services } from './services';

onNewPhone();

const BEHAVIOURS = {
  answers() {},
  refuses: (call) => call.mockRejectedValue(new Error('Refused')),
  hangs: (call) => call.mockReturnValue(new Promise(() => {})),
};

const expectText = (text: string | RegExp) =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

async function expectAppToWork() {
  await press('Alarms', 'tab');
  await press('Add alarm');
  await press('Save');
  expect(await phone.system.scheduler.listPending()).toHaveLength(3);
}

test.each([
  ['answers', 'Unlocked'],
  ['refuses', "Purchase didn't complete. Nothing was charged."],
  ['hangs', 'Waiting for the store…'],
])('buying when the store %s', async (behaviour, text) => {
  BEHAVIOURS[behaviour](services.store.purchase);
  await press('Settings', 'tab');
  await press('Unlock');
  await press('Unlock for $9.99');
  expect(services.store.purchase.mock.calls).toEqual([['unlock']]);
  expectText(text);
});

test.each([
  ['answers', 'Your purchase is restored.'],
  ['refuses', /The store could not be reached/],
  ['hangs', null],
])('restoring when the store %s', async (behaviour, text) => {
  BEHAVIOURS[behaviour](services.store.restore);
  await press('Settings', 'tab');
  await press('Restore purchase');
  expect(services.store.restore).toHaveBeenCalledTimes(1);
  await (text ? expectText(text) : expectAppToWork());
});

test.each(['refuses', 'hangs'])('the app starts and books when the store %s', async (behaviour) => {
  phone.quit();
  [services.store.getState, services.store.getPrice].forEach(BEHAVIOURS[behaviour]);
  await phone.launch();
  await expectAppToWork();
});

test.each([
  ['answers', /Rough location/],
  ['refuses', /No location came/],
  ['hangs', /No location came/],
])('locating when the position %s', async (behaviour, text) => {
  BEHAVIOURS[behaviour](services.location.getCurrentPositionAsync);
  await press('Settings', 'tab');
  await press(/^Use location once/, 'switch');
  await wait(30_000);
  expectText(text);
});

test('locating without the permission reads nothing', async () => {
  const { location } = services;
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Settings', 'tab');
  await press(/^Use location once/, 'switch');
  expectText(/Location was not allowed/);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each(Object.keys(BEHAVIOURS))(
  'exporting the week when the share sheet %s',
  async (behaviour) => {
    BEHAVIOURS[behaviour](services.sharing.shareAsync);
    await press('Record', 'tab');
    await press('Export week');
    fireEvent(screen.getByTestId('week-image', { includeHiddenElements: true }), 'layout');
    await wait(1000);
    expect(services.sharing.shareAsync.mock.calls).toMatchObject([
      ['file:///week.png', { mimeType: 'image/png' }],
    ]);
    expect(screen.queryAllByText(/could not be shared/).length > 0).toBe(behaviour === 'refuses');
    if (behaviour === 'hangs') await expectAppToWork();
  },
);

test.each(Object.keys(BEHAVIOURS))('contacting support when the composer %s', async (behaviour) => {
  BEHAVIOURS[behaviour](services.mail.composeAsync);
  await press('Settings', 'tab');
  await press(/^Contact support/);
  expect(services.mail.composeAsync.mock.calls).toMatchObject([
    [{ recipients: ['help@example.com'] }],
  ]);
  await (behaviour === 'refuses' ? expectText('help@example.com') : expectAppToWork());
});

test('a screen that crashes is logged, and the app can be tried again', async () => {
  const about = jest.spyOn(device, 'about').mockImplementation(() => {
    throw new TypeError('Injected');
  });
  jest.mocked(console.error).mockImplementation(() => {});
  await press('Settings', 'tab');
  jest.mocked(console.error).mockClear();
  about.mockRestore();

  expect((await log.read()).at(-1).detail).toBe('render: TypeError: Injected');
  await press('Retry');
  await expectAppToWork();
});
