import { preferencesRead } from '../slices/session';
import { ringFellSilent, userArrived } from '../slices/system';
import type { AsyncThunk } from '../state';
import { load } from './load';
import { refreshOwnership } from './purchase';
import { rebook } from './rebook';

/** A ring stopped sounding, whether or not the system reported how. */
export const ringEnded =
  (): AsyncThunk =>
  async (dispatch, _, { clock }) => {
    dispatch(ringFellSilent(clock.now()));
    await dispatch(rebook());
  };

/** Runs on launch and on every resume. */
export const open =
  (): AsyncThunk =>
  async (dispatch, _, { device }) => {
    dispatch(preferencesRead(device.preferences()));
    await dispatch(load());
    dispatch(userArrived());
    await dispatch(rebook());
    await dispatch(refreshOwnership());
  };
