export async function alarms({ phone, page, t, press, stop, open, inDialog, editFirst }) {
  await open('fresh');
  await stop('welcome', t('welcome.title'));
  await press(t('welcome.allow'));
  await press('Deny');
  await stop('no-alarms', t('alarms.emptyTitle'));
  await press(t('alarms.add'));
  await stop('new-alarm', t('save.noPermission'));
  await press(t('common.cancel'));

  await open('sample');
  await stop('alarms', t('alarms.nextRing'));
  await editFirst();
  await stop('editor', t('editor.repeat'));
  await press(new RegExp(`^${t('editor.tone')},`));
  await stop('tones', t('tone.siren'));
  await inDialog(t('common.done'));
  await press(t('editor.delete'));
  await stop('delete', t('editor.deleteTitle'));
  await inDialog(t('common.cancel'));
  await phone.choose(t('method.tap'));
  await press(t('common.cancel'));
  await stop('discard', t('editor.discardTitle'));
  await inDialog(t('editor.discard'));

  await open('trial-over');
  await page.getByRole('switch').first().click();
  await stop('locked-switch-off', t('alarms.lockedTitle'));
  await inDialog(t('common.cancel'));
  await open('permission-off');
  await page.getByRole('switch').last().click();
  await stop('permission', t('welcome.permission'));
  await open('hundred-alarms');
  await press(t('alarms.add'));
  await stop('limit', t('alarms.limitTitle'));
}
