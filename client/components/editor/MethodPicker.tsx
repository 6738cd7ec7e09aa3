import { type AlarmSettings, CHECK_METHODS, ROUND_RANGE } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';
import { taskPhrase } from '@/locales/phrases';

import { CardList } from '../Card';
import { ChoiceRow } from './ChoiceRow';
import { TileOptions } from './TileOptions';

const ICONS = { tap: 'target', math: 'divide', type: 'type', shake: 'smartphone' } as const;

type Values = Pick<AlarmSettings, 'checkMethod' | 'rounds'>;

interface Props extends Values {
  /** Leaves out the rounds. */
  topOnly: boolean;
  onChange(change: Partial<Values>): void;
}

export function MethodPicker({ checkMethod, rounds, topOnly, onChange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      <TileOptions
        label={t('check.title')}
        options={CHECK_METHODS.map((method) => ({
          text: t(`method.${method}`),
          icon: ICONS[method],
          selected: method === checkMethod,
          onPress: () => onChange({ checkMethod: method }),
        }))}
      />
      {!topOnly && (
        <CardList>
          <ChoiceRow
            name={t('editor.rounds')}
            detail={taskPhrase(locale, { checkMethod, rounds })}
            value={rounds}
            range={ROUND_RANGE}
            onChange={(value) => onChange({ rounds: value })}
          />
        </CardList>
      )}
    </>
  );
}
