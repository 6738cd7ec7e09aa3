export async function record({ phone, page, t, press, tab, stop, open, inDialog }) {
  await open('fresh');
  await press(t('welcome.allow'));
  await press('Deny');
  await tab(t('tabs.record'));
  await stop('no-record', t('record.emptyTitle'));

  await open('sample');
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

  await open('trial-over');
  await press(t('alarms.add'));
  await stop('paywall', t('paywall.title'));
  await phone.set('The store answers', 'error');
  await press(t('paywall.unlockFor', { price: '$9.99' }));
  await stop('paywall-error', t('paywall.error'));
}
