import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ICON_FONT } from './src/components/controls/Icon';
import { TapShield } from './src/components/controls/TapShield';
import { StandInVideo } from './src/components/paywall/StandInVideo';
import { LibraryTaskDialog } from './src/components/shell/LibraryTaskDialog';
import { NoticeHost } from './src/components/shell/NoticeHost';
import { FONT_FILES } from './src/constants/fontFiles';
import { colors } from './src/constants/theme';
import { useStartup } from './src/hooks/useStartup';
import { createRootNavigator } from './src/navigation/RootNavigator';
import { StartupProblemScreen } from './src/screens/StartupProblemScreen';
import { createServices } from './src/services';
import { startStore } from './src/store';
import { remembered } from './src/utils/async';

const ALL_FONTS = { ...FONT_FILES, ...ICON_FONT };

/**
 * The root component, with what must be made only once in a process. Android mounts it again when the font size or
 * language changes, and a database that is opened twice is closed for both users.
 */
export function createApp() {
  const loadServices = remembered(createServices);
  const loadStore = remembered(async () => startStore(await loadServices()));
  const RootNavigator = createRootNavigator();

  return function App() {
    const { store, problem, retry, rescue } = useStartup(loadStore, ALL_FONTS);
    return (
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.root}>
          <StatusBar style="dark" />
          {problem && <StartupProblemScreen problem={problem} onRetry={retry} onRescue={rescue} />}
          {store && (
            <Provider store={store}>
              <RootNavigator />
              <StandInVideo />
              <LibraryTaskDialog />
            </Provider>
          )}
          <NoticeHost />
          <TapShield />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    );
  };
}

export default createApp();

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
