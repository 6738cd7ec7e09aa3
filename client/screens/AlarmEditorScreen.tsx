import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { AlarmForm } from '@/components/editor/AlarmForm';
import { DeleteAlarm } from '@/components/editor/DeleteAlarm';
import { SkipNext } from '@/components/editor/SkipNext';
import { buzz } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { Page, PageScroll } from '@/components/Page';
import { TitleBar } from '@/components/TitleBar';
import { DEFAULT_SETTINGS, nextOccurrence, sameSettings, settingsOf } from '@/domain/alarms/alarm';
import { armAlarm } from '@/domain/alarms/arm';
import { tidyLabel } from '@/domain/alarms/label';
import { type SaveResult, useAlarm, useAlarmCommands, useLiveAlarmIds } from '@/hooks/useAlarms';
import { useBusy } from '@/hooks/useBusy';
import { useMoment } from '@/hooks/useMoment';
import { usePermission } from '@/hooks/usePermission';
import { usePorts } from '@/hooks/usePorts';
import { useTrial } from '@/hooks/usePurchase';
import { useLocationOnce, useSunrise } from '@/hooks/useSunrise';
import { useLocale } from '@/locales/locale';
import type { StackProps } from '@/navigation/routes';
import { useUnlockGate } from '@/navigation/useUnlockGate';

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

export default function AlarmEditorScreen({ navigation, route }: StackProps<'AlarmEditor'>) {
  const { t } = useLocale();
  const { random } = usePorts();
  // A new alarm gets its id here, so that saving again after a failure edits it.
  const [id] = useState(() => route.params.id ?? random.uuid());
  const alarm = useAlarm(id);
  const saved = alarm ?? DEFAULT_SETTINGS;
  const [draft, setDraft] = useState(() => settingsOf(saved));

  const commands = useAlarmCommands();
  const permission = usePermission();
  const { lockedOut } = useTrial();
  const gate = useUnlockGate();
  const live = useLiveAlarmIds().includes(id);
  const moment = useMoment();
  const { sunriseOf } = useSunrise();
  const next = nextOccurrence(
    armAlarm(alarm ?? { id, createdAt: 0, pause: null }, draft, moment),
    moment,
  );

  const [saving, run] = useBusy();
  const [refusal, setRefusal] = useState<Exclude<SaveResult, 'saved' | 'lockedOut'> | null>(null);
  const [finished, setFinished] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  const changed = !sameSettings({ ...draft, label: tidyLabel(draft.label) }, saved);
  usePreventRemove(changed && !finished, ({ data }) => setLeaving(data.action));
  const focused = useIsFocused();
  useEffect(() => {
    if (finished && focused) navigation.goBack();
  }, [finished, focused, navigation]);

  const save = () =>
    run(async () => {
      const result = await commands.save(id, draft);
      buzz(result === 'saved' ? 'success' : 'error');
      if (result === 'saved') setFinished(true);
      else if (result !== 'lockedOut') setRefusal(result);
    });

  const problem = permission.granted ? refusal : 'noPermission';
  const remedies = {
    noPermission: { label: t('common.openSettings'), onPress: permission.fix },
    notBooked: { label: t('common.retry'), onPress: save },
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
          {problem && (
            <Notice
              text={t(`save.${problem}`)}
              action={
                problem === 'noPermission' || problem === 'notBooked'
                  ? remedies[problem]
                  : undefined
              }
            />
          )}
        </>
      }
    >
      <PageScroll foot="screenEdge">
        {next && (
          <AlarmForm
            draft={draft}
            next={next}
            moment={moment}
            sunrise={sunriseOf(next.date)}
            onChange={(change) => {
              setRefusal(null);
              setDraft((current) => ({ ...current, ...change }));
            }}
            onTry={() =>
              navigation.navigate('Practice', {
                checkMethod: draft.checkMethod,
                rounds: draft.rounds,
                windowMin: draft.windowMin,
                backupCount: draft.backupCount,
              })
            }
          >
            {sunriseOf(next.date) === 'unknown' && <LocationOffer />}
          </AlarmForm>
        )}
        {alarm && route.params.id !== undefined && (
          <>
            <SkipNext
              alarm={alarm}
              moment={moment}
              onSkip={() => commands.skipNext(id)}
              onUndo={() => commands.endPause(id)}
            />
            <DeleteAlarm
              live={live}
              lockedOut={lockedOut}
              onDelete={() => {
                setFinished(true);
                void commands.remove(id);
              }}
            />
          </>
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
