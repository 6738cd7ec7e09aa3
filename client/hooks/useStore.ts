import { useDispatch, useSelector } from 'react-redux';

import type { Store } from '@/store';
import type { RootState } from '@/store/state';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
