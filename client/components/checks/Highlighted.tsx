import type { ColorName } from '@/constants/theme';

import { AppText } from '../AppText';

interface Props {
  text: string;
  /** The parts to set in heavy type, in the order in which they occur. */
  parts: { text: string; color: ColorName }[];
}

/** Emphasises parts of a text. It must be rendered inside an `AppText`. */
export function Highlighted({ text, parts: [part, ...others] }: Props) {
  const at = part ? text.indexOf(part.text) : -1;
  if (!part || at < 0) return text;
  return (
    <>
      {text.slice(0, at)}
      <AppText weight="heavy" color={part.color}>
        {part.text}
      </AppText>
      <Highlighted text={text.slice(at + part.text.length)} parts={others} />
    </>
  );
}
