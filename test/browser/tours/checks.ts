export async function checks({ phone, page, t, press, stop, open, inDialog, editFirst }) {
  await open('sample');
  await editFirst();
  await phone.choose(t('method.tap'));
  await press(t('editor.tryIt'));
  await stop('practice', t('check.practiceNote'));
  await press(t('check.awake'));
  await stop('practice-done', t('check.practiceDone'));

  await open('sample');
  await phone.answerNextRing(t('system.snooze'));
  await stop('snoozed', t('waking.checkNow'));

  await open('check-tap');
  await stop('tap', t('check.awake'));
  await press(t('check.reallyUp'));
  await stop('really-up', t('check.reallyUpTitle'));
  await inDialog(t('check.notYet'));
  await phone.control('+5 min');
  await stop('time-up', t('check.timeUp'));
  await phone.answerNextRing(t('system.stop'));
  await phone.answerNextRing(t('system.stop'));
  await page.clock.fastForward(40_000);
  await press(t('check.awake'));
  await stop('result', t('result.timeToRise'));
  await open('check-math');
  await stop('math', t('math.title'));
  await open('check-type');
  await stop('type', t('typing.title'));
  await open('check-shake');
  await stop('shake', t('shake.title'));
  await phone.set('Motion sensor', false);
  await page.clock.fastForward('04:30');
  await stop('no-sensor-urgent', t('shake.noSensor'));
}
