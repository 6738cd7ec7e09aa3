export const reliability = {
  trouble: {
    booking: 'Your phone did not book every ring.',
    app: 'Surerise ran into an error. Rings already booked still sound.',
    cancel: 'A ring could not be cancelled and may still sound.',
    system: "Your phone's alarm scheduler did not answer as expected.",
    unsaved: 'Your latest changes could not be stored. Free some space on your phone.',
    damaged: 'Some stored data was damaged. A copy is kept on your phone, and the rest is intact.',
    orphans: 'An alarm could not be read. Its rings stay booked until you cancel them.',
    cancelOrphans: 'Cancel its rings',
    partUnreadable: 'Some stored data could not be read. It has been left untouched.',
    partNewer: 'Some data comes from a newer Surerise. Update the app to see it.',
    unreadableTitle: 'Your alarms could not be read',
    unreadableBody:
      'Nothing was changed, and booked rings still sound. Unlock or restart your phone, then try again.',
    newerTitle: 'Surerise needs an update',
    newerBody:
      'Your alarms were saved by a newer version. Nothing was changed, and booked rings still sound.',
    crashTitle: 'Something went wrong',
    crashBody: 'Your alarms are safe, and booked rings still sound.',
  },
  reliability: {
    checkedNow: 'Checked just now',
    checkedAt: 'Checked at %{time}',
    notChecked: 'Not checked yet',
    allBooked: 'All booked',
    missingCount: '%{n} missing',
    wrongCount: '%{n} to fix',
    summary: {
      one: '%{booked} of %{count} ring booked',
      other: '%{booked} of %{count} rings booked',
    },
    none: 'No rings booked',
    permissionOn: 'Permission is on.',
    permissionOff: 'Permission is off.',
    reschedule: 'Reschedule all',
    testBooked:
      'A test ring sounds in 10 seconds. Lock your phone to hear it as you would at night.',
    testFailed: 'Your phone did not book the test ring.',
    repaired: {
      one: '%{count} ring was missing from the system and has been booked again.',
      other: '%{count} rings were missing from the system and have been booked again.',
    },
    foundAt: 'Found: %{when}.',
    unfitted: {
      one: "%{count} ring did not fit your phone's limit. The first is due %{when}.",
      other: "%{count} rings did not fit your phone's limit. The first is due %{when}.",
    },
    unfittedHint: 'They are booked as earlier rings make room.',
    status: {
      noRoom: 'No room yet',
      booked: 'Booked',
      missing: 'Not in the system',
      wrongTime: 'Should be %{time}',
      wrongSound: 'Has the old sound',
      unknown: 'Not expected',
    },
    emptyTitle: 'Nothing to ring',
    emptyBody: 'Switch on an alarm, and every ring your phone holds for it is listed here.',
    warning: {
      notifications: 'Notifications are off, so rings and countdowns may not show on screen.',
      fullScreen: 'Full-screen alarms are off, so a ring will not light up the screen.',
      doNotDisturb: 'Do Not Disturb is silencing alarms.',
      battery: 'Battery use is restricted, which can hold rings back.',
      liveActivities: 'Live Activities are off, so the Lock Screen shows no countdown.',
    },
    cannotSee: {
      android:
        'After Force stop in system settings, nothing rings until you open Surerise again. Swiping the app away is fine.',
      ios: 'Surerise cannot see your ringer volume, so keep it up. Alarms do not ring if the app is hidden or locked with Face ID.',
    },
  },
} as const;
