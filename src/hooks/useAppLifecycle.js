import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { saveNow } from '../store/library/saveThunks';
import { reviewPlan, syncEntitlement } from '../store/plan/billingThunks';

const MINUTE = 60_000;

/** Saves when the app leaves the foreground, and keeps the date and the plan current. */
export function useAppLifecycle() {
  const dispatch = useDispatch();

  useEffect(() => {
    const refresh = () => dispatch(reviewPlan()).catch(console.error);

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
    dispatch(syncEntitlement()).then(refresh);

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
