import { configureStore } from '@reduxjs/toolkit';
import { createQueue } from '../utils/async';
import { autosave } from './library/autosave';
import { draftsReducer, libraryVersionReducer } from './library/draftsSlice';
import { libraryTaskReducer } from './library/taskSlice';
import { designReducer } from './openDesign/designSlice';
import { recentColorsLoaded, toolsReducer } from './openDesign/toolsSlice';
import { planReducer } from './plan/planSlice';
import { refreshPlan } from './plan/planThunks';
import { exportsReducer } from './sharing/exportsSlice';

/** A store that has read what every screen needs from the database. */
export async function startStore(services) {
  // Deletes and lists wait their turn behind saves, so that a late save can't bring a design back.
  const extraArgument = {
    ...services,
    inLibraryTurn: createQueue(),
    inTaskTurn: createQueue(),
    inVideoTurn: createQueue(),
  };
  const store = configureStore({
    reducer: {
      openDesign: designReducer,
      tools: toolsReducer,
      drafts: draftsReducer,
      libraryVersion: libraryVersionReducer,
      libraryTask: libraryTaskReducer,
      plan: planReducer,
      exports: exportsReducer,
    },
    // The development checks would walk every point of every stroke on each action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(autosave),
    devTools: false,
  });
  await store.dispatch(refreshPlan());
  store.dispatch(recentColorsLoaded(await services.database.recentColors.load()));
  return store;
}
