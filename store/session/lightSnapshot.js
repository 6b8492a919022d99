/** Saves each light's state in memory when it joins a session, and restores it when it leaves. */
import { startUnattendedFade } from '../../engine/modes/mood/sleepFade';
import { selectActiveLightIds } from '../selectors';
import { flushCommands } from '../thunks/lightThunks';

export function createLightSnapshot(dispatch, gateway) {
  const savedLightsById = new Map();
  /** Deselected lights whose restore is still queued. Selected again, they keep their snapshot. */
  const releasedLightsById = new Map();
  /** The promise of the restore after Stop, until its last command has been sent. */
  let pendingRestore = null;

  const listSavedIds = () => [...savedLightsById.keys()];

  function discardSnapshot() {
    pendingRestore = null;
    savedLightsById.clear();
  }

  /** Strobe and Disco's bursts can be stopped in their dark phase. */
  function switchLightsOn(lightIds) {
    lightIds.forEach((id) => gateway.setLight(id, { on: true }, { isUrgent: true }));
  }

  function releaseLights(lightIds, state) {
    if (state.prefs.shouldRestoreLights) {
      gateway.restoreLights(lightIds.map((id) => savedLightsById.get(id)));
    } else {
      switchLightsOn(lightIds);
    }
  }

  return {
    /** A new session keeps the earlier snapshot, because the lights are only partly restored. */
    cancelRestore() {
      if (pendingRestore === null) return;
      pendingRestore = null;
      gateway.cancelPendingCommands(listSavedIds());
    },

    /** Saves the lights that joined the session and releases those that were deselected. */
    followSelection(state) {
      const joinedIds = selectActiveLightIds(state).filter((id) => !savedLightsById.has(id));
      state.lights.items
        .filter(({ id }) => joinedIds.includes(id))
        .forEach((light) =>
          savedLightsById.set(light.id, releasedLightsById.get(light.id) ?? light),
        );

      const { lightIds: selectedIds } = state.selection;
      const deselectedIds = listSavedIds().filter((id) => !selectedIds.includes(id));
      if (deselectedIds.length === 0) return;
      releaseLights(deselectedIds, state);
      deselectedIds.forEach((id) => {
        releasedLightsById.set(id, savedLightsById.get(id));
        savedLightsById.delete(id);
      });
      gateway.waitUntilIdle().then(() => releasedLightsById.clear());
    },

    async restoreLights(state) {
      releaseLights(listSavedIds(), state);
      dispatch(flushCommands());
      const restore = gateway.waitUntilIdle();
      pendingRestore = restore;
      await restore;
      if (pendingRestore === restore) discardSnapshot();
    },

    discardSnapshot,

    /** Leaves the lights in a state that can last while the app is suspended. */
    prepareForSuspension(state) {
      const lightIds = selectActiveLightIds(state);
      const { sleepEndsAt } = state.moodSettings;
      if (state.session.mode === 'disco') switchLightsOn(lightIds);
      if (sleepEndsAt !== null) startUnattendedFade({ gateway, lightIds, sleepEndsAt });
      dispatch(flushCommands());
    },
  };
}
