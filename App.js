import Ionicons from '@expo/vector-icons/Ionicons';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DialogProvider from './components/dialog/DialogProvider';
import { DraftContext } from './components/form/useForm';
import LoadState from './components/LoadState';
import TapShield from './components/TapShield';
import { colors, TITLE_FONT } from './data/theme';
import { KeyboardProvider } from './device/keyboard';
import { queryClient } from './hooks/queries';
import { startSession, useSession } from './hooks/session';
import ScreenStack from './navigation/ScreenStack';

const App = () => {
  const [areFontsLoaded, fontError] = useFonts({ [TITLE_FONT]: Raleway_700Bold, ...Ionicons.font });
  const { isStarted, error, workspace } = useSession();

  useEffect(() => {
    startSession();
  }, []);

  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider style={styles.column}>
        <StatusBar style="dark" />
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider preload={false}>
            <DraftContext value={workspace?.drafts}>
              <DialogProvider>
                {isStarted && (areFontsLoaded || fontError) ? (
                  <ScreenStack />
                ) : (
                  <View style={styles.starting}>
                    <LoadState query={{ error, refetch: startSession }} />
                  </View>
                )}
              </DialogProvider>
            </DraftContext>
          </KeyboardProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  // A desktop browser shows the app as one phone-like column.
  column: {
    width: '100%',
    maxWidth: Platform.select({ web: 520 }),
    backgroundColor: colors.screen,
  },
  starting: { flex: 1, justifyContent: 'center' },
});

export default App;
