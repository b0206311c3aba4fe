import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/CrashBoundary';
import { ICON_FONT } from './src/components/Icon';
import { NoticeHost } from './src/components/NoticeHost';
import { StandInVideo } from './src/components/StandInVideo';
import { FONT_FILES } from './src/constants/fontFiles';
import { colors } from './src/constants/theme';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupProblemScreen } from './src/screens/StartupProblemScreen';
import { closeDesign } from './src/store/library';

const ALL_FONTS = { ...FONT_FILES, ...ICON_FONT };

export default function App() {
  const { store, problem, retry } = useStartup(ALL_FONTS);
  return (
    <SafeAreaProvider>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="dark" />
        {problem && <StartupProblemScreen problem={problem} onRetry={retry} />}
        {store && (
          // The store is above the boundary, so a crash keeps every design.
          <Provider store={store}>
            <CrashBoundary onError={() => store.dispatch(closeDesign())}>
              <RootNavigator />
              <StandInVideo />
            </CrashBoundary>
          </Provider>
        )}
        <NoticeHost />
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
