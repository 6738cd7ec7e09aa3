import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useScreenLayout } from '@/components/useScreenLayout';
import { colors, glow, radius, space, tint, TOUCH_TARGET } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

const TABS = [
  { route: 'Alarms', icon: 'clock', name: 'tabs.alarms' },
  { route: 'Record', icon: 'calendar', name: 'tabs.record' },
  { route: 'Reliability', icon: 'shield', name: 'tabs.reliability' },
  { route: 'Settings', icon: 'settings', name: 'tabs.settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useLocale();
  const { gutter, bottom } = useScreenLayout();
  const side = gutter - space.xs;
  return (
    <View role="tablist" style={[styles.bar, { left: side, right: side, bottom }]}>
      {TABS.map(({ route, icon, name }) => {
        const selected = state.routes[state.index]?.name === route;
        const color = selected ? 'orange' : 'secondary';
        return (
          <Touchable
            key={route}
            role="tab"
            label={t(name)}
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.tile, selected && styles.selected]}>
              <Icon name={icon} size={20} color={color} />
            </View>
            <AppText size="tiny" weight="semibold" color={color}>
              {t(name)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
    boxShadow: `0 32px 20px 36px ${colors.page}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, borderRadius: radius.control },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: {
    borderWidth: 1.5,
    borderColor: tint('orange', 0.4),
    backgroundColor: tint('orange', 0.12),
    ...glow('orange', 0.2),
  },
});
