import { rememberEnhancer } from 'redux-remember';
import { createStorageDriver, PERSISTED_SLICE_NAMES } from './storageDriver';

export function createPersistenceEnhancer(storage, { onReadError, onWriteError }) {
  return rememberEnhancer(createStorageDriver(storage, onReadError), PERSISTED_SLICE_NAMES, {
    // The driver chooses the keys and does the encoding.
    prefix: '',
    serialize: (data) => data,
    unserialize: (data) => data,
    errorHandler: onWriteError,
  });
}
