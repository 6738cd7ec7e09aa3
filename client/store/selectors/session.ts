import { createLocale } from '@/locales/locale';

import type { RootState } from '../state';
import { createSelector } from './createSelector';

export const selectIsLoaded = ({ session }: RootState) =>
  session.status === 'loaded' || session.status === 'ready';

export const selectLocale = createSelector([(state) => state.session.preferences], createLocale);
