import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AboutScreen } from '../screens/AboutScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ExportScreen, LineupExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { ProScreen } from '../screens/ProScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { closeDesign } from '../store/library/libraryThunks';
import { saveNow } from '../store/library/saveThunks';
import { selectDesign } from '../store/openDesign/designSlice';
import { screenOptions } from './options';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

/** These screens start afresh for each design, and show nothing once it has closed. */
function OpenDesign({ children }) {
  const id = useSelector((state) => selectDesign(state)?.id);
  return id ? <Fragment key={id}>{children}</Fragment> : null;
}

export function Screens() {
  const dispatch = useDispatch();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Group screenLayout={({ children }) => <OpenDesign>{children}</OpenDesign>}>
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          // iOS would take a brush stroke for a swipe back.
          options={{ headerShown: false, gestureEnabled: false }}
          listeners={{ beforeRemove: () => dispatch(closeDesign()), blur: () => dispatch(saveNow()) }}
        />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Group>
      <Stack.Screen name="ExportLineup" component={LineupExportScreen} options={{ title: 'Export' }} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Upgrade" component={ProScreen} options={{ title: 'Pro' }} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
