import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ui/EmptyState';
import { Screen, ScrollContent } from '../components/ui/Screen';
import { useRuntime, useRuntimeState } from '../hooks/runtime-context';
import { useAppFonts } from '../hooks/use-app-fonts';
import type { Runtime } from '../lib/actions/runtime';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

function FailureScreen({
  cause,
  onRetry,
}: {
  cause: 'startup' | 'newerVersion' | 'crash';
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <ErrorState
          title={t(`errors.${cause}Title`)}
          body={t(`errors.${cause}Body`)}
          onRetry={onRetry}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Keeps the splash screen up until the fonts and the first overview have loaded or failed. */
function AppContent(): ReactElement | null {
  const runtime = useRuntime();
  const hasOverview = useRuntimeState((state) => state.overview !== null);
  const loadError = useRuntimeState((state) => state.loadError);
  const areFontsSettled = useAppFonts();
  const isSettled = areFontsSettled && (hasOverview || loadError !== null);

  useEffect(() => {
    if (isSettled) runtime.services.system.hideSplashScreen();
  }, [isSettled, runtime]);

  if (!isSettled) return null;
  if (!hasOverview) {
    return (
      <FailureScreen
        cause={loadError === 'newerVersion' ? 'newerVersion' : 'startup'}
        onRetry={() => void runtime.synchronize()}
      />
    );
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen cause="crash" onRetry={resetErrorBoundary} />
      )}
    >
      <RootNavigator />
    </ErrorBoundary>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="auto" />
      <AppContent />
    </AppProviders>
  );
}
