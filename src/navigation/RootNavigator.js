import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useIncomingFiles } from '../hooks/useIncomingFiles';
import { closeDesign } from '../store/library/libraryThunks';
import { navigationTheme } from './options';
import { Screens } from './Screens';

/** A navigator that returns to the same screen when it is mounted again, and to Home after a crash. */
export function createRootNavigator() {
  let place;
  const remember = (state) => {
    place = state;
  };

  const Container = ({ ref }) => (
    <NavigationContainer
      ref={ref}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={place}
      onStateChange={remember}
    >
      <Screens />
    </NavigationContainer>
  );

  return function RootNavigator() {
    const dispatch = useDispatch();
    const navigation = useNavigationContainerRef();
    useAppLifecycle();
    useIncomingFiles(
      useCallback(() => navigation.isReady() && navigation.navigate('Editor', undefined, { pop: true }), [navigation]),
    );

    function startAfresh() {
      remember(undefined);
      dispatch(closeDesign());
    }

    return (
      <CrashBoundary onError={startAfresh}>
        <Container ref={navigation} />
      </CrashBoundary>
    );
  };
}
