import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, space } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

/** Breakpoints and margins for the current screen size and text size. */
export function useScreenLayout() {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { textScale } = useLocale();
  const narrow = width < 360;
  return {
    narrow,
    short: height < 740,
    /** Things that sit side by side must stack. */
    largeText: width / textScale < 290,
    gutter: Math.max(narrow ? space.md : 20, (width - MAX_PAGE_WIDTH) / 2),
    top: insets.top + space.sm,
    bottom: Math.max(insets.bottom, space.md),
  };
}
