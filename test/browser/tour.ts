/** Visits every screen and dialog, in whichever language the browser has. */
import { chooseLanguage } from '@/locales/language';
import { createTranslate } from '@/locales/translate';

import { expect, type Phone } from './phone';

const LABEL = 'Wednesday swim with the masters squad WM';

export async function tour(
  phone: Phone,
  { locale, textSize }: { locale: string; textSize: string },
  visit: (name: string) => Promise<void>,
) {
  const { page, press, tab } = phone;
  const t = createTranslate(chooseLanguage([locale]).language);
  const stop = async (name: string, text: string) => {
    await expect(phone.text(text).first()).toBeVisible();
    await page.clock.runFor(700);
    await visit(name);
  };
  const open = async (scene: string) => {
    await phone.open(`${scene}&label=${LABEL}`);
    if (textSize !== '100%') await phone.set('Text size', textSize);
  };
  const inDialog = (name: string) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  const editFirst = () => phone.button(new RegExp(LABEL)).first().click();

  await open('fresh');
  await stop('welcome', t('welcome.title'));
  await press(t('welcome.allow'));
  await press('Deny');
  await stop('no-alarms', t('alarms.emptyTitle'));
  await press(t('alarms.add'));
  await stop('new-alarm', t('save.noPermission'));
  await press(t('common.cancel'));
  await tab(t('tabs.record'));
  await stop('no-record', t('record.emptyTitle'));
  await tab(t('tabs.reliability'));
  await stop('no-rings', t('reliability.none'));

  await open('sample');
  await stop('alarms', t('alarms.nextRing'));
  await tab(t('tabs.settings'));
  await page.getByRole('switch').click();
  await stop('settings', t('settings.trial'));
  await press(t('paywall.restore'));
  await stop('restore', t('ownership.notOwned'));
  await inDialog(t('common.ok'));
  await phone.set('Mail account', false);
  await press(t('settings.support'));
  await stop('no-mail', t('settings.noMailTitle'));
  await inDialog(t('common.ok'));
  await tab(t('tabs.record'));
  await stop('record', t('record.streak'));

  await tab(t('tabs.alarms'));
  await editFirst();
  await stop('editor', t('editor.repeat'));
  await press(new RegExp(`^${t('editor.tone')},`));
  await stop('tones', t('tone.siren'));
  await inDialog(t('common.done'));
  await press(t('editor.delete'));
  await stop('delete', t('editor.deleteTitle'));
  await inDialog(t('common.cancel'));
  await phone.choose(t('method.tap'));
  await press(t('editor.tryIt'));
  await stop('practice', t('check.practiceNote'));
  await press(t('check.awake'));
  await stop('practice-done', t('check.practiceDone'));
  await press(t('common.done'));
  await press(t('common.cancel'));
  await stop('discard', t('editor.discardTitle'));
  await inDialog(t('editor.discard'));

  await phone.set('Refuse to book', true);
  await phone.set('Unrestricted battery', false);
  await phone.control('Drop a ring');
  await tab(t('tabs.reliability'));
  await stop('reliability', t('trouble.booking'));
  await tab(t('tabs.alarms'));
  await stop('alarms-unbooked', t('trouble.booking'));
  await phone.set('Refuse to book', false);
  await press(t('common.retry'));
  await phone.answerNextRing(t('system.snooze'));
  await stop('snoozed', t('alarms.checkNow'));

  await open('check-tap');
  await stop('tap', t('check.awake'));
  await press(t('check.reallyUp'));
  await stop('really-up', t('check.reallyUpTitle'));
  await inDialog(t('check.notYet'));
  await phone.control('+5 min');
  await stop('time-up', t('check.timeUpBody'));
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

  await open('trial-over');
  await page.getByRole('switch').first().click();
  await stop('locked-switch-off', t('alarms.lockedTitle'));
  await inDialog(t('common.cancel'));
  await press(t('alarms.add'));
  await stop('paywall', t('paywall.title'));
  await phone.set('The store answers', 'error');
  await press(t('paywall.unlockFor', { price: '$9.99' }));
  await stop('paywall-error', t('paywall.error'));

  await open('permission-off');
  await page.getByRole('switch').last().click();
  await stop('permission', t('welcome.permission'));
  await open('hundred-alarms');
  await press(t('alarms.add'));
  await stop('limit', t('alarms.limitTitle'));
  await phone.control('Force-quit');
  await page.evaluate(() => localStorage.setItem('surerise/agenda', '{"format":2}'));
  await press('Open Surerise');
  await stop('newer-data', t('trouble.newerTitle'));
}
