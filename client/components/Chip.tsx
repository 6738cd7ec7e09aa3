import { StyleSheet, View } from 'react-native';

import { type Accent, colors, radius, space, textOn, tint } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  accent?: Accent;
  /** With an icon it is a status pill. */
  icon?: IconName;
}

export function Chip({ label, accent, icon }: Props) {
  const color = accent ? textOn(accent) : 'secondary';
  const backgroundColor = accent ? tint(accent, 0.13) : colors.border;
  return (
    <View style={[styles.chip, icon && styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText size="caption" weight={icon ? 'heavy' : 'semibold'} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: radius.chip,
  },
  pill: { borderRadius: radius.lead, paddingHorizontal: space.md },
});
