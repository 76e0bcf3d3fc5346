import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeContext } from '../hooks/runtime-context';
import { createUiStore, UiStoreContext } from '../hooks/ui-store';
import { createQueryClient } from '../hooks/use-database-query';
import type { Runtime } from '../lib/actions/runtime';
import { i18n } from '../lib/i18n';
import { createPaperTheme } from '../lib/theme/library-themes';
import { useIsDarkMode } from '../lib/theme/use-colors';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [uiStore] = useState(createUiStore);
  const isDark = useIsDarkMode();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => ({ ...createPaperTheme(isDark), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [isDark, isMotionReduced],
  );

  useEffect(
    () =>
      runtime.store.subscribe((state, previousState) => {
        if (state.overview !== previousState.overview) void queryClient.invalidateQueries();
      }),
    [runtime, queryClient],
  );

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: paperTheme.colors.background }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <UiStoreContext value={uiStore}>
              <QueryClientProvider client={queryClient}>
                <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
              </QueryClientProvider>
            </UiStoreContext>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
