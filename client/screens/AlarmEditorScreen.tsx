import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { AlarmForm } from '@/components/editor/AlarmForm';
import { DeleteAlarm } from '@/components/editor/DeleteAlarm';
import { playHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { Page, PageScroll } from '@/components/Page';
import { TitleBar } from '@/components/TitleBar';
import type { StackProps } from '@/constants/routes';
import {
  type AlarmSettings,
  DEFAULT_SETTINGS,
  nextOccurrence,
  type Pause,
  sameSettings,
  settingsOf,
} from '@/domain/alarms/alarm';
import { tidyLabel } from '@/domain/alarms/label';
import { remainingPause } from '@/domain/alarms/pause';
import { practiceSettingsOf } from '@/domain/checks/rehearsal';
import { sameValue } from '@/domain/sameValue';
import { dateAt } from '@/domain/time';
import {
  type SaveResult,
  useAlarm,
  useAlarmCommands,
  useDraftedAlarm,
  useLastChoices,
  useLiveAlarmIds,
} from '@/hooks/useAlarms';
import { useBusy } from '@/hooks/useBusy';
import { useMoment } from '@/hooks/useMoment';
import { usePermission } from '@/hooks/usePermission';
import { usePorts } from '@/hooks/usePorts';
import { useTrial } from '@/hooks/usePurchase';
import { useLocationOnce, useSunrise } from '@/hooks/useSunrise';
import { useTonePreview } from '@/hooks/useTonePreview';
import { useUnlockGate } from '@/hooks/useUnlockGate';
import { useLocale } from '@/locales/locale';

/** For a time zone that has no city to estimate sunrise from. */
function LocationOffer() {
  const { t } = useLocale();
  const { locating, failure, take } = useLocationOnce();
  return (
    <>
      <Button
        small
        look="link"
        icon="map-pin"
        label={t('sunrise.useLocation')}
        busy={locating}
        onPress={take}
      />
      {failure && <Notice accent="orange" text={t(`sunrise.${failure}`)} />}
    </>
  );
}

export function AlarmEditorScreen({ navigation, route }: StackProps<'AlarmEditor'>) {
  const { t } = useLocale();
  const { random } = usePorts();
  // A new alarm gets its id here, so that saving again after a failure edits it.
  const [id] = useState(() => route.params.id ?? random.uuid());
  const alarm = useAlarm(id);
  const lastChoices = useLastChoices();
  const saved = alarm ?? { ...DEFAULT_SETTINGS, ...lastChoices };
  const [settings, setSettings] = useState(() => settingsOf(saved));
  const [pause, setPause] = useState<Pause | null>();
  const draft = { id, settings, pause };

  const commands = useAlarmCommands();
  const permission = usePermission();
  const { lockedOut } = useTrial();
  const gate = useUnlockGate();
  const live = useLiveAlarmIds().includes(id);
  const moment = useMoment();
  const { sunriseOf } = useSunrise();
  const preview = useTonePreview();
  const drafted = useDraftedAlarm(draft, moment);
  const next = nextOccurrence(drafted, moment);
  const date = next?.date ?? drafted.onceDate ?? dateAt(moment.now, moment.zone);

  // True for the first render only, so that the top of the form is drawn before the rest.
  const opening = useDeferredValue(false, true);
  const [saving, run] = useBusy();
  const [refusal, setRefusal] = useState<Exclude<SaveResult, 'saved' | 'lockedOut'> | null>(null);
  const [finished, setFinished] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  const changed =
    !sameSettings({ ...settings, label: tidyLabel(settings.label) }, saved) ||
    !sameValue(drafted.pause, alarm ? remainingPause(alarm, moment) : null);
  usePreventRemove(changed && !finished, ({ data }) => setLeaving(data.action));
  const focused = useIsFocused();
  useEffect(() => {
    if (finished && focused) navigation.goBack();
  }, [finished, focused, navigation]);

  const save = () =>
    run(async () => {
      const result = await commands.save(draft);
      playHaptic(result === 'saved' ? 'success' : 'error');
      if (result === 'saved') setFinished(true);
      else if (result !== 'lockedOut') setRefusal(result);
    });

  function change(values: Partial<AlarmSettings>) {
    setRefusal(null);
    setSettings((current) => ({ ...current, ...values }));
  }

  const practise = () => navigation.navigate('Practice', practiceSettingsOf(settings));

  const problem = permission.granted ? refusal : 'noPermission';
  const retry = { label: t('common.retry'), onPress: save };
  const remedies: Partial<Record<SaveResult, typeof retry>> = {
    noPermission: { label: t('common.openSettings'), onPress: permission.fix },
    notBooked: retry,
    notCancelled: retry,
  };
  return (
    <Page
      header={
        <>
          <TitleBar
            title={t(route.params.id ? 'editor.title' : 'alarms.new')}
            start={
              <Button small look="quiet" label={t('common.cancel')} onPress={navigation.goBack} />
            }
            end={
              <Button
                small
                label={t(saving ? 'editor.saving' : 'editor.save')}
                inert={saving}
                disabled={!permission.granted}
                onPress={alarm?.enabled ? save : () => gate('switchOn', save)}
              />
            }
          />
          {problem && <Notice text={t(`save.${problem}`)} action={remedies[problem]} />}
        </>
      }
    >
      <PageScroll foot="screenEdge">
        <AlarmForm
          settings={settings}
          alarm={drafted}
          next={next}
          date={date}
          moment={moment}
          sunrise={sunriseOf(date)}
          offersNaps={route.params.id === undefined}
          preview={preview}
          topOnly={opening}
          onChange={change}
          onPause={setPause}
          onTry={practise}
        >
          {sunriseOf(date) === 'unknown' && <LocationOffer />}
        </AlarmForm>
        {!opening && alarm && route.params.id !== undefined && (
          <DeleteAlarm
            live={live}
            lockedOut={lockedOut}
            onDelete={() => {
              setFinished(true);
              void commands.remove(id);
            }}
          />
        )}
      </PageScroll>
      {leaving && (
        <Dialog
          icon="edit-3"
          accent="red"
          title={t('editor.discardTitle')}
          body={t('editor.discardBody')}
          confirm={{ label: t('editor.discard'), onPress: () => navigation.dispatch(leaving) }}
          closeLabel={t('editor.keepEditing')}
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}
