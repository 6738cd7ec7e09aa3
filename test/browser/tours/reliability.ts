export async function reliability({ phone, page, t, press, tab, stop, open }) {
  const openLog = () => press(new RegExp(`^${t('log.title')}`));

  await open('fresh');
  await press(t('welcome.allow'));
  await press('Deny');
  await tab(t('tabs.reliability'));
  await stop('no-rings', t('reliability.none'));
  await openLog();
  await stop('what-happened-empty', t('log.emptyTitle'));

  await open('slept-through');
  await stop('alarms-unconfirmed', t('verdict.booked', { count: 3 }));
  await press(t('common.dismiss'));
  await tab(t('tabs.reliability'));
  await stop('reliability', t('verdict.allClear'));
  await phone.set('Make', 'strict');
  await phone.set('Alarms pop on screen', false);
  await stop('reliability-hidden-screen', t('cause.ringChannel'));
  await phone.set('Alarms pass Do Not Disturb', false);
  await stop('reliability-silenced', t('cause.doNotDisturb'));

  await phone.set('Platform', 'ios');
  await phone.set('Refuse to book', true);
  await phone.control('Drop a ring', '+1 min');
  await stop('reliability-unbooked', t('cause.missing'));
  await openLog();
  await stop('what-happened', t('log.entry.lost'));
  await press(t('common.close'));
  await tab(t('tabs.alarms'));
  await stop('alarms-unbooked', t('cause.missing'));

  await phone.set('Refuse to book', false);
  await phone.set('Refuse to cancel', true);
  await press(new RegExp(`^${t('pause.skip', { day: '.+' })}$`));
  // After a tap the list holds its rows still for a moment before it makes room for a notice.
  await page.clock.runFor(3000);
  await stop('alarms-not-skipped', t('cause.notSkipped'));
  await tab(t('tabs.reliability'));
  await stop('reliability-not-skipped', t('cannotSee.standIns', { n: 3 }));
  await phone.set('Refuse to answer', true);
  await stop('reliability-unanswered', t('cause.system'));

  await open('hundred-alarms');
  await phone.set('Platform', 'ios');
  await tab(t('tabs.reliability'));
  await stop('reliability-no-room', t('cause.noRoom'));

  await phone.control('Force-quit');
  await page.evaluate(() => localStorage.setItem('surerise/agenda', '{"format":99}'));
  await press('Open Surerise');
  await stop('newer-data', t('errors.newerTitle'));
}
