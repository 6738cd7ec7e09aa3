import { preferencesRead } from '../slices/session';
import type { AsyncThunk } from '../state';
import { retryFailedMonths } from './history';
import { load } from './load';
import { refreshOwnership } from './purchase';
import { rebook } from './rebook';

/** Runs on launch and on every resume. */
export const open =
  (): AsyncThunk =>
  async (dispatch, _, { device }) => {
    dispatch(preferencesRead(device.preferences()));
    await dispatch(load());
    await dispatch(rebook('userArrived'));
    await Promise.all([dispatch(retryFailedMonths()), dispatch(refreshOwnership())]);
  };
