import { configureStore } from '@reduxjs/toolkit';
import { createAutosave } from './library/autosave';
import { draftsReducer, libraryVersionReducer } from './library/draftsSlice';
import { designReducer } from './openDesign/designSlice';
import { planReducer, refreshPlan } from './plan/planSlice';
import { recentColorsLoaded, toolsReducer } from './openDesign/toolsSlice';
import { unpaidExportsReducer } from './sharing/exportsSlice';

/** A store that has read what every screen needs from the database. */
export async function startStore(services) {
  const store = configureStore({
    reducer: {
      openDesign: designReducer,
      tools: toolsReducer,
      drafts: draftsReducer,
      libraryVersion: libraryVersionReducer,
      plan: planReducer,
      unpaidExports: unpaidExportsReducer,
    },
    // The development checks would walk every point of every stroke on each action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        createAutosave(services),
      ),
    devTools: false,
  });
  await store.dispatch(refreshPlan());
  store.dispatch(recentColorsLoaded(await services.database.recentColors.load()));
  return store;
}
