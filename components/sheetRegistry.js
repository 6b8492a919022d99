/**
 * The sheets whose content is mounted, in mount order. iOS rejects a modal while another is
 * presented or being dismissed, and React Native does not retry, so a second sheet has to wait.
 */
import mitt from 'mitt';

const mountedIds = new Set();
const events = mitt();

/** Returns the function that unregisters `sheetId`. */
export function registerSheet(sheetId) {
  mountedIds.add(sheetId);
  events.emit('change');
  return () => {
    mountedIds.delete(sheetId);
    events.emit('change');
  };
}

export function subscribeToSheets(listener) {
  events.on('change', listener);
  return () => events.off('change', listener);
}

export function canPresentSheet(sheetId) {
  const [firstId = sheetId] = mountedIds;
  return firstId === sheetId;
}
