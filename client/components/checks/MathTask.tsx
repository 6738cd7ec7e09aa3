import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { Accent } from '@/constants/theme';
import { submitAnswer } from '@/domain/checks/math';
import { asciiDigits } from '@/domain/digits';
import { useLocale } from '@/locales/locale';

import { Announcer } from '../Announcer';
import { playHaptic } from '../haptics';
import { Keypad } from './Keypad';
import { problemInWords, ProblemRow } from './ProblemRow';
import { TaskBody, type TaskProps } from './TaskBody';

/** Three for the largest answer, and one for a leading zero. */
const MAX_DIGITS = 4;

const WRONG_TYPE = { color: 'redText' } as const;
const NOTICE_TYPE = { size: 'small', weight: 'semibold', maxScale: 1, color: 'orange' } as const;

interface Props extends TaskProps<'math'> {
  notice: string | null;
  random(): number;
  onInput(): void;
  onFlash(accent: Accent): void;
}

export function MathTask(props: Props) {
  const { task, round, rounds, notice, random, onChange, onInput, onFlash } = props;
  const locale = useLocale();
  const [chosen, setChosen] = useState(0);
  const [drafts, setDrafts] = useState<Record<number, string>>({});
  const [presses, setPresses] = useState(0);
  const [announcement, setAnnouncement] = useState(notice ?? '');
  const [wasWrong, setWasWrong] = useState(false);
  const active = task.problems[chosen]?.solved
    ? task.problems.findIndex(({ solved }) => !solved)
    : chosen;
  const typed = drafts[active] ?? '';

  const body = useRef<ScrollView>(null);
  const rowTops = useRef<number[]>([]);
  useEffect(() => {
    body.current?.scrollTo({ y: rowTops.current[active] ?? 0 });
  }, [active]);

  function type(text: string) {
    onInput();
    setDrafts({ ...drafts, [active]: asciiDigits(text).replace(/\D/g, '').slice(0, MAX_DIGITS) });
  }

  function submit() {
    const { grade, problems } = submitAnswer(task.problems, active, typed, random);
    if (grade === 'empty') return;
    const next = grade === 'wrong' ? problems[active] : problems.find(({ solved }) => !solved);
    type('');
    onChange({ ...task, problems });
    if (!next) return;
    setWasWrong(grade === 'wrong');
    playHaptic(grade === 'right' ? 'success' : 'error');
    onFlash(grade === 'right' ? 'green' : 'red');
    setAnnouncement(locale.t(`math.${grade}`, { problem: problemInWords(locale, next) }));
  }

  function press(key: string) {
    setPresses(presses + 1);
    if (key === 'submit') submit();
    else type(key === 'erase' ? typed.slice(0, -1) : typed + key);
  }

  // A message replaces the title, since a small phone has no room for another line.
  function heading() {
    if (wasWrong) return { title: locale.t('math.wrongTitle'), titleType: WRONG_TYPE };
    return notice ? { title: notice, titleType: NOTICE_TYPE } : { title: locale.t('math.title') };
  }

  return (
    <>
      <TaskBody ref={body} round={round} rounds={rounds} {...heading()}>
        {task.problems.map((problem, index) => (
          <ProblemRow
            key={index}
            problem={problem}
            active={index === active}
            typed={drafts[index] ?? ''}
            presses={presses}
            onFocus={() => setChosen(index)}
            onType={type}
            onSubmit={submit}
            onLayout={({ nativeEvent }) => {
              rowTops.current[index] = nativeEvent.layout.y;
            }}
          />
        ))}
      </TaskBody>
      <Keypad onKey={press} />
      <Announcer message={announcement} />
    </>
  );
}
