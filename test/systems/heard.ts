/** A ring as the sleeper can tell it: by its title, its sound and its buttons. */
export function heardAs({ texts, sound, snoozesLeft }, fireAt: number) {
  const [, label, backup] = /^(.*?)(?: · Backup (\d))?$/s.exec(texts.title);
  return {
    label,
    kind: backup ? `backup${backup}` : 'main',
    sound,
    intensity: sound.split('_')[1],
    offersSnooze: snoozesLeft !== 0,
    fireAt,
  };
}

export type HeardRing = ReturnType<typeof heardAs>;
