/** Runs in the page, and makes the week image fail. */
export function failCapture() {
  HTMLCanvasElement.prototype.toDataURL = () => {
    throw new Error('No memory');
  };
}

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
  await press(t('settings.privacy'));
  await stop('privacy', 'support@');
  await press(t('common.close'));
  await press(t('settings.licences'));
  await press(/^@babel/);
  await stop('licences', 'Permission is hereby granted');
  await press(t('common.close'));
  await tab(t('tabs.record'));
  await stop('record', t('record.streak'));
  await press(t('record.previousMonth'));
  await phone.mornings.nth(3).scrollIntoViewIfNeeded();
  await stop('record-list', t('record.backToToday'));
  await page.evaluate(failCapture);
  await page
    .getByRole('button', { name: t('week.export'), exact: true })
    .first()
    .click();
  await stop('export-failed', t('week.failed'));

  await open('trial-over');
  await stop('trial-line', t('settings.hasEnded'));
  await press(t('alarms.add'));
  await stop('paywall', t('paywall.title'));
  await phone.set('The store answers', 'error');
  await press(t('paywall.unlockFor', { price: '$9.99' }));
  await stop('paywall-error', t('paywall.error'));
  await phone.set('The store answers', 'chargedThenOffline');
  await press(t('common.retry'));
  await stop('paywall-unconfirmed', t('ownership.unconfirmed'));
}
