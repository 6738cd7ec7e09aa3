import { Asset } from 'expo-asset';
import { useEffect } from 'react';

import { Icon } from '@/components/Icon';
import { IntensityBars } from '@/components/IntensityBars';
import { Mark } from '@/components/Mark';
import { TONE_FILES } from '@/constants/toneFiles';
import { soundName } from '@/domain/rings/ladder';
import type { Countdown, Ring } from '@/domain/rings/ring';
import { SECOND } from '@/domain/time';
import { countdown } from '@/locales/timeFormats';

import { type PhoneProps, usePhoneNow, useSnapshot, useSystemFormat } from './usePhone';

function useDigits(phone: PhoneProps['phone']) {
  return useSystemFormat(phone, 'time')(usePhoneNow(phone)).replace(/\s[AP]M/, '');
}

export function StatusBar({ phone }: PhoneProps) {
  const { bookings } = useSnapshot(phone).system;
  return (
    <div className="status-bar" aria-hidden>
      <span>{useDigits(phone)}</span>
      <span>
        {bookings.length > 0 && <Icon name="bell" size={13} color="text" />}
        <Icon name="battery" size={17} color="text" />
      </span>
    </div>
  );
}

function BigClock({ phone }: PhoneProps) {
  return (
    <div className="big-clock">
      <p>{useSystemFormat(phone, 'date')(usePhoneNow(phone))}</p>
      <strong>{useDigits(phone)}</strong>
    </div>
  );
}

function LiveCountdown({ phone, deadline, texts }: PhoneProps & Countdown) {
  const left = deadline - usePhoneNow(phone, SECOND);
  const time = useSystemFormat(phone, 'time')(deadline);
  return (
    <div className="live-activity" role="timer">
      <Mark size={40} />
      <p>
        <b>{texts.check}</b>
        {left > 0 ? texts.confirmBy.replace('{time}', time) : texts.timeUp}
      </p>
      <strong>{countdown(left)}</strong>
    </div>
  );
}

export function LockScreen({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  return (
    <section className="cover" aria-label="Lock screen">
      <BigClock phone={phone} />
      {system.countdown && <LiveCountdown phone={phone} {...system.countdown} />}
      <div className="cover-actions">
        {settings.app === 'quit' && <p>Surerise is not running. The phone still rings.</p>}
        <button className="system-button" onClick={() => phone.change({ app: 'open' })}>
          Open Surerise
        </button>
      </div>
    </section>
  );
}

export function RingingScreen({ phone, ring }: PhoneProps & { ring: Ring }) {
  const sound = soundName(ring.toneId, ring.intensity);
  useEffect(() => {
    const audio = new Audio(Asset.fromModule(TONE_FILES[sound]).uri);
    audio.loop = true;
    // A browser refuses sound until the page has been clicked once. The screen rings regardless.
    audio.play().catch(() => {});
    return () => audio.pause();
  }, [sound]);

  return (
    <section className="cover ringing" aria-label="Ringing">
      <BigClock phone={phone} />
      <h2>{ring.texts.title}</h2>
      <div className="sound">
        <IntensityBars intensity={ring.intensity} /> {ring.sound}.wav
      </div>
      <div className="cover-actions">
        {ring.snoozesLeft !== 0 && (
          <button className="system-button" onClick={() => phone.answerRing('snooze')}>
            {ring.texts.snooze}
          </button>
        )}
        <button className="system-button stop" onClick={() => phone.answerRing('stop')}>
          {ring.texts.stop}
        </button>
        <button className="system-button plain" onClick={() => phone.answerRing('stop')}>
          Press a volume button
        </button>
      </div>
    </section>
  );
}
