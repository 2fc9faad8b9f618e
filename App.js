import "./global.css";
import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { OverlayHost } from "./src/components/overlays/OverlayHost";
import { CrashScreen } from "./src/screens/Crash/CrashScreen";
import { RecoveryScreen } from "./src/screens/Recovery/RecoveryScreen";
import { RootNavigator } from "./src/screens/RootNavigator";
import { AppContext } from "./src/state/AppContext";
import { createApp, startApp } from "./src/state/startApp";
import { COLORS } from "./src/utils/theme";

const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.background } };

async function attemptStart(app) {
  try {
    await startApp(app);
    return { app };
  } catch (error) {
    return { app, error };
  }
}

/** `onReady` receives `{ platform, services, stores, queryClient, navigation }` once the first screen shows. */
export default function App({ platform, onReady }) {
  const [navigation] = useState(createNavigationContainerRef);
  const [startup, setStartup] = useState(null);

  useEffect(() => {
    createApp(platform).then(attemptStart).then(setStartup).finally(platform.device.hideSplashScreen);
  }, [platform]);

  if (!startup) {
    return null;
  }
  const { app, error } = startup;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={app}>
          <QueryClientProvider client={app.queryClient}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <NavigationContainer
                ref={navigation}
                theme={NAVIGATION_THEME}
                documentTitle={{ enabled: false }}
                onReady={() => onReady?.({ ...app, navigation })}
              >
                <OverlayHost>
                  {error ? (
                    <RecoveryScreen error={error} onRetry={() => attemptStart(app).then(setStartup)} />
                  ) : (
                    <RootNavigator />
                  )}
                </OverlayHost>
              </NavigationContainer>
            </ErrorBoundary>
          </QueryClientProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
