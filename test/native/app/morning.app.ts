import { act, fireEvent, screen } from '@testing-library/react-native';

import { PLATFORM } from '../../systems';
import { onNewPhone, phone, press, wait } from './phone';
import { services } from './services';

onNewPhone();

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

const PASS = {
  async Tap() {
    await wait(2000);
    await press("I'm awake");
  },
  async Math() {
    const problems = screen.getAllByLabelText(/^\d+ (plus|minus|times) \d+$/);
    for (const label of problems.map(
      ({ props }) => props['aria-label'] ?? props.accessibilityLabel,
    )) {
      const [a, operator, b] = label.split(' ');
      for (const digit of String({ plus: +a + +b, minus: a - b, times: a * b }[operator]))
        await press(digit);
      await press('Check answer');
    }
  },
  async Type() {
    const sentence = textOf(screen.getByTestId('sentence'));
    for (let length = 1; length <= sentence.length; length++) {
      fireEvent.changeText(screen.getByLabelText('Type the sentence'), sentence.slice(0, length));
    }
  },
  async Shake() {
    for (let tenth = 0; tenth < 64; tenth++) {
      const sample = { x: tenth % 4 === 1 ? 3 : 0, y: 0, z: 1, timestamp: tenth / 10 };
      act(() => services.accelerometer.emit(sample));
      await wait(100);
    }
  },
};

async function stopNextRing() {
  phone.quit();
  const ring = phone.sleepUntilRing();
  await phone.system.answer('stop');
  await phone.launch();
  return ring;
}

test.each(Object.keys(PASS))('a whole morning with the %s check', async (method) => {
  await press('New alarm');
  await press(method, 'radio');
  await press('Save');
  expect(screen.getByText('3 rings booked')).toBeOnTheScreen();

  expect(await stopNextRing()).toMatchObject({ kind: 'main', intensity: 'soft' });
  expect(await stopNextRing()).toMatchObject({ kind: 'backup1', intensity: 'normal' });
  await PASS[method]();
  await wait(1000);

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(await phone.system.scheduler.listPending()).toEqual([]);
  expect([phone.system.nextEventAt(), phone.system.state.countdown]).toEqual([Infinity, null]);
  await press('Done');
  await press('Record', 'tab');
  expect(screen.getByTestId('morning')).toHaveTextContent(/1 backup/);
});

test('every screen opens', async () => {
  await press('New alarm');
  await press('Every day', 'radio');
  await press('Try it');
  expect(screen.getByText(/Nothing is recorded/)).toBeOnTheScreen();
  await press('End practice');
  await press('Save');
  await press(/^Pause/);
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  await press('Cancel');

  await press('Record', 'tab');
  expect(screen.getByText('No mornings yet')).toBeOnTheScreen();
  await press('Reliability', 'tab');
  expect(screen.getAllByTestId('ring').length).toBeGreaterThanOrEqual(3);
  await press(/^What happened/);
  expect(screen.getByRole('heading', { name: 'What happened' })).toBeOnTheScreen();
  await press(/^(Back|Close)$/);
  await press('Settings', 'tab');
  for (const page of ['Privacy', 'Licences']) {
    await press(page);
    expect(screen.getByRole('heading', { name: page })).toBeOnTheScreen();
    await press(/^(Back|Close)$/);
  }
});

test('a tone is previewed from the file that rings, and a failure only ends the preview', async () => {
  const play = PLATFORM === 'ios' ? services.audio.createAudioPlayer : services.alarm.playTone;
  await press('New alarm');
  await press('Play Glass bells');
  expect(play.mock.calls).toEqual([[PLATFORM === 'ios' ? 'bundle/glass_soft.wav' : 'glass_soft']]);
  await wait(5000);

  const inCall = () => {
    throw new Error('A call has the audio session');
  };
  play.mockImplementation(
    PLATFORM === 'ios' ? () => ({ play: inCall, release() {} }) : async () => inCall(),
  );
  await press('Play Glass bells');
  expect(screen.getByRole('button', { name: 'Play Glass bells' })).toBeOnTheScreen();
});
