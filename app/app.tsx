import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import { AppearanceProvider } from '@/components/appearance-provider';
import { GardenContext } from '@/contexts/garden';
import { SettingsContext } from '@/contexts/settings';
import { useStoredSettings } from '@/hooks/queries';
import { CannotOpen } from '@/lib/db/open';
import type { Services } from '@/lib/services';
import { deviceLanguage } from '@/utils/device-language';
import { logError } from '@/utils/log';

import { FailureScreen, type Failure } from './failure-screen';
import { loadFonts } from './fonts';
import { createRuntime, type Runtime } from './runtime';
import { Shell } from './shell';

interface Props {
  openServices: () => Promise<Services>;
}

async function start(openServices: Props['openServices']): Promise<Runtime | Failure> {
  const opening = openServices().then(createRuntime, (error: unknown): Failure => {
    if (error instanceof CannotOpen) return error.reason;
    logError(error);
    return 'cannotOpen';
  });
  await loadFonts();
  return opening;
}

/** Before the settings can be read, the phone's own theme and language have to do. */
function earlyFailure(failure: Failure, retry: () => void): ReactNode {
  return (
    <AppearanceProvider theme="system" language={deviceLanguage()}>
      <FailureScreen failure={failure} onRetry={retry} />
    </AppearanceProvider>
  );
}

export function App({ openServices }: Props): ReactElement {
  const [started, setStarted] = useState<Runtime | Failure | null>(null);
  const starting = started === null;
  useEffect(() => {
    if (starting) void start(openServices).then(setStarted);
  }, [starting, openServices]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {typeof started === 'string' && earlyFailure(started, () => setStarted(null))}
      {typeof started === 'object' && started !== null && (
        <GardenContext value={started.garden}>
          <QueryClientProvider client={started.queryClient}>
            <ErrorBoundary fallback={(retry) => earlyFailure('cannotOpen', retry)}>
              <WithSettings />
            </ErrorBoundary>
          </QueryClientProvider>
        </GardenContext>
      )}
    </SafeAreaProvider>
  );
}

function WithSettings(): ReactElement | null {
  const settings = useStoredSettings();
  if (!settings) return null;
  return (
    <SettingsContext value={settings}>
      <AppearanceProvider theme={settings.theme} language={settings.language}>
        <ErrorBoundary fallback={(retry) => <FailureScreen failure="crash" onRetry={retry} />}>
          <Shell />
        </ErrorBoundary>
      </AppearanceProvider>
    </SettingsContext>
  );
}
