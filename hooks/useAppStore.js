import { useEffect, useState } from 'react';
import { startApp } from '../store/appLifecycle';
import { createAppStore } from '../store/appStore';

/**
 * Creates the store and runs it while the app is mounted. Android can unmount and mount the app
 * within one JavaScript runtime, so the clean-up must release everything.
 */
export default function useAppStore(deviceServices) {
  const [appStore] = useState(() => createAppStore(deviceServices));
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const startup = appStore.store.dispatch(startApp());
    startup.then(() => setIsStarted(true));
    return () => {
      startup.then((stopApp) => stopApp());
    };
  }, [appStore]);

  return { ...appStore, isStarted };
}
