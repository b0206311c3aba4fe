import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { saveNow } from '../store/library/saveThunks';
import { syncEntitlement } from '../store/plan/billingThunks';
import { refreshPlan } from '../store/plan/planThunks';

const MINUTE = 60_000;

/** Saves when the app leaves the foreground, and keeps the date and the plan current. */
export function useAppLifecycle() {
  const dispatch = useDispatch();

  useEffect(() => {
    const refresh = () => dispatch(refreshPlan()).catch(console.error);

    // On each minute, not just at midnight, since the clock or the time zone can change while the app is open.
    let timer;
    const awaitNextMinute = () => {
      timer = setTimeout(
        () => {
          refresh();
          awaitNextMinute();
        },
        MINUTE - (Date.now() % MINUTE),
      );
    };
    awaitNextMinute();
    dispatch(syncEntitlement());

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(syncEntitlement()).then(refresh);
      else dispatch(saveNow());
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      // Android stops timers while it has no window.
      dispatch(saveNow());
    };
  }, [dispatch]);
}
