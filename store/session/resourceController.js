/**
 * Returns `requestVariant(variant)`, which starts a device resource, restarts it for another variant,
 * or stops it for a falsy one. Native calls never overlap, and a request that is replaced before its
 * turn is skipped.
 */
export function createResourceController({ start, stop, onError }) {
  let requestedVariant = false;
  let activeVariant = false;
  let lastTransition = Promise.resolve();

  async function applyRequest() {
    if (activeVariant && activeVariant !== requestedVariant) {
      activeVariant = false;
      await stop();
    }
    const variant = requestedVariant;
    if (variant && !activeVariant) {
      await start(variant);
      activeVariant = variant;
    }
  }

  return function requestVariant(variant) {
    if (variant === requestedVariant) return;
    requestedVariant = variant;
    lastTransition = lastTransition.then(applyRequest).catch(onError);
  };
}
