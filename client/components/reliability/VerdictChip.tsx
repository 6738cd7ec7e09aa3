import type { Accent } from '@/constants/theme';
import { isAllClear, isAtRisk, type Verdict } from '@/domain/rings/verdict';
import { useLocale } from '@/locales/locale';
import { verdictLabel } from '@/locales/verdictPhrases';

import { Chip } from '../Chip';

const ICONS = { green: 'check', orange: 'info', red: 'alert-triangle' } as const;

/** No colour while the system has not answered. */
export function accentOf(verdict: Verdict): Accent | undefined {
  if (isAllClear(verdict)) return 'green';
  if (isAtRisk(verdict)) return 'red';
  return verdict.outlook === 'willRing' ? 'orange' : undefined;
}

interface Props {
  verdict: Verdict | null;
  label?: string;
  /** Draws nothing while the ring will sound. */
  onlyAtRisk?: boolean;
}

export function VerdictChip({ verdict, label, onlyAtRisk }: Props) {
  const locale = useLocale();
  if (!verdict || (onlyAtRisk && !isAtRisk(verdict))) return null;
  const accent = accentOf(verdict);
  return (
    <Chip
      accent={accent}
      icon={accent ? ICONS[accent] : 'clock'}
      label={label ?? verdictLabel(locale, verdict)}
    />
  );
}
