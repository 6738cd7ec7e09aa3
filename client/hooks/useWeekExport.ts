import { useState } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';

import { WEEK_IMAGE } from '@/domain/record/weekChart';
import { useLocale } from '@/locales/locale';
import type { Sharing } from '@/ports/device';
import type { selectWeekImage } from '@/store/selectors/record';
import { readWeekImage } from '@/store/thunks/history';

import { usePorts } from './usePorts';
import { useAppDispatch } from './useStore';

async function capture(view: View, result: Sharing['imageAs']) {
  const { captureRef } = await import('react-native-view-shot');
  // iOS takes the size in points, and the others in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const { width, height } = WEEK_IMAGE;
  return captureRef(view, { format: 'png', result, width: width / scale, height: height / scale });
}

/** Starting an export gives an `image` to draw. Handing the drawn view to `share` ends it. */
export function useWeekExport() {
  const dispatch = useAppDispatch();
  const { sharing, log } = usePorts();
  const { t } = useLocale();
  const [image, setImage] = useState<ReturnType<typeof selectWeekImage>>(null);
  const [failed, setFailed] = useState(false);
  return {
    image,
    failed,
    forgetFailure: () => setFailed(false),
    async start(date: string) {
      const read = await dispatch(readWeekImage(date));
      setImage(read);
      setFailed(read === null);
    },
    share: (view: View) =>
      capture(view, sharing.imageAs)
        .then((uri) => sharing.shareImage(uri, t('week.title')))
        .catch((error) => {
          log.error('export', error);
          setFailed(true);
        })
        .finally(() => setImage(null)),
  };
}
