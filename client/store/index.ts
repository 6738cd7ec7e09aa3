import { configureStore } from '@reduxjs/toolkit';

import type { Ports } from '@/ports';

import { createQueue } from './queue';
import { rootReducer, type Services } from './state';
import { createDocumentStore } from './storage/documentStore';

/** The store does nothing until `run` starts it. */
export function createStore(ports: Ports) {
  const services: Services = {
    ...ports,
    documents: createDocumentStore(ports),
    loadQueue: createQueue(),
    storeQueue: createQueue(),
    rebookQueue: createQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk every ring and event on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}

export type Store = ReturnType<typeof createStore>;
