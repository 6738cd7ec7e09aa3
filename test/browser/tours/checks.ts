import { expect } from '../phone';

export async function checks({ phone, page, t, press, stop, open, inDialog, editFirst }) {
  async function stopAtMath(name: string, text: string) {
    await stop(name, text);
    await expect(page.getByTestId('problem').last()).toBeInViewport({ ratio: 0.99 });
  }

  await open('sample');
  await press(t('alarms.add'));
  await press(t('editor.save'));
  await editFirst();
  await phone.choose(t('method.tap'));
  await phone.choose([t('editor.rounds'), '2']);
  await phone.choose([t('check.second'), t('time.minutes', { n: 5 })]);
  await press(t('editor.tryIt'));
  await page.getByRole('timer').click();
  await stop('practice', t('check.practiceNote'));
  await press(t('check.awake'));
  await stop('second-round', t('check.leftShort'));
  await press(t('check.awake'));
  await stop('practice-done', t('check.practiceDone'));
  await press(t('common.done'));
  await phone.choose(t('method.math'));
  await press(t('editor.save'));

  await phone.answerNextRing(t('system.snooze'));
  await stop('snoozed', t('waking.checkNow'));
  await press(t('waking.checkNow'));
  await stopAtMath('math', t('math.title'));
  await press('1');
  await press(t('math.submit'));
  await stopAtMath('math-wrong', t('math.wrongTitle'));
  await press(t('check.reallyUp'));
  await stop('really-up', t('check.reallyUpTitle'));
  await inDialog(t('check.reallyUpConfirm'));
  await stop('first-result', t('result.skipIt'));
  await press(t('result.skipIt'));
  await press(t('common.done'));
  await stop('before-second-check', t('waking.quietNotice'));
  await phone.control('+5 min');
  await stop('second-check', t('check.awake'));
  await phone.control('+5 min');
  await stop('time-up', t('check.timeUp'));

  await open('check-tap');
  await page.clock.fastForward('02:40');
  await press(t('check.awake'));
  await stop('result', t('result.timeToRise'));
  await open('check-type');
  await stop('type', t('typing.title'));
  await page.getByRole('textbox').pressSequentially('##');
  await stop('type-mistake', t('typing.mistake'));
  await open('check-shake');
  await stop('shake', t('shake.title'));
  await phone.set('Motion sensor', false);
  await page.clock.fastForward('04:30');
  await stopAtMath('no-sensor-urgent', t('shake.noSensor'));
}
