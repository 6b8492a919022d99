import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import mitt from 'mitt';
import { rememberReducer } from 'redux-remember';
import { createGatewayClient } from '../services/gateway/gatewayClient';
import { createPersistenceEnhancer } from './persistence/persistenceEnhancer';
import { createSessionListener } from './session/sessionListener';
import { sleepDeadlineListener } from './session/sleepDeadlineListener';
import { createStallListener } from './session/stallListener';
import { connectionSlice } from './slices/connectionSlice';
import { deviceSlice } from './slices/deviceSlice';
import { gatewaySlice } from './slices/gatewaySlice';
import { gesturesSlice } from './slices/gesturesSlice';
import { lightsSlice } from './slices/lightsSlice';
import { modeStatusSlice } from './slices/modeStatusSlice';
import { selectionSlice } from './slices/selectionSlice';
import { sessionSlice } from './slices/sessionSlice';
import {
  discoSettingsSlice,
  moodSettingsSlice,
  prefsSlice,
  strobeSettingsSlice,
} from './slices/settingsSlices';
import { themesSlice } from './slices/themesSlice';
import { uiSlice } from './slices/uiSlice';
import { waitUntilRehydrated } from './thunks/waitThunks';
import { showError } from './toasts';

const rootReducer = combineSlices(
  connectionSlice,
  deviceSlice,
  discoSettingsSlice,
  gatewaySlice,
  gesturesSlice,
  lightsSlice,
  modeStatusSlice,
  moodSettingsSlice,
  prefsSlice,
  selectionSlice,
  sessionSlice,
  strobeSettingsSlice,
  themesSlice,
  uiSlice,
);

/**
 * Returns the store, and the entry point's services extended with the GatewayClient and the emitter
 * for per-frame values. Thunks receive these services as their third argument.
 */
export function createAppStore(deviceServices) {
  const services = {
    ...deviceServices,
    gateway: createGatewayClient(deviceServices.gatewayDriver),
    liveEvents: mitt(),
  };
  const listenerMiddleware = createListenerMiddleware();

  const persistenceEnhancer = createPersistenceEnhancer(services.storage, {
    async onReadError() {
      // Rehydration replaces the whole state, a toast included.
      await store.dispatch(waitUntilRehydrated());
      store.dispatch(showError('storage.readFailed'));
    },
    onWriteError: () => store.dispatch(showError('storage.writeFailed')),
  });

  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which delays beats in a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
    // First in the list, so that its rehydration action passes through the listeners.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers().prepend(persistenceEnhancer),
  });

  listenerMiddleware.startListening(sleepDeadlineListener);
  listenerMiddleware.startListening(createSessionListener(store, services));
  listenerMiddleware.startListening(createStallListener());
  return { store, services };
}
