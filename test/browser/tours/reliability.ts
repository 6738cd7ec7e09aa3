export async function reliability({ phone, page, t, press, tab, stop, open }) {
  await open('fresh');
  await press(t('welcome.allow'));
  await press('Deny');
  await tab(t('tabs.reliability'));
  await stop('no-rings', t('reliability.none'));

  await open('sample');
  await phone.set('Refuse to book', true);
  await phone.set('Unrestricted battery', false);
  await phone.control('Drop a ring');
  await tab(t('tabs.reliability'));
  await stop('reliability', t('cause.missing'));
  await tab(t('tabs.alarms'));
  await stop('alarms-unbooked', t('cause.missing'));
  await phone.set('Refuse to book', false);
  await press(t('common.retry'));
  await phone.control('Force-quit');
  await page.evaluate(() => localStorage.setItem('surerise/agenda', '{"format":99}'));
  await press('Open Surerise');
  await stop('newer-data', t('trouble.newerTitle'));
}
