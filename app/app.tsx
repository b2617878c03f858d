import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppearanceProvider } from '@/components/appearance-provider';
import { ErrorBoundary } from '@/components/error-boundary';
import { GardenContext } from '@/contexts/garden';
import { useSettings } from '@/hooks/garden-state';
import { deviceLanguage } from '@/utils/device-language';

import { FailureScreen } from './failure-screen';
import type { Runtime } from './runtime';
import { Shell } from './shell';

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const stage = useStore(runtime.stage);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={runtime.queryClient}>
        {stage.name === 'running' && (
          <ErrorBoundary onError={runtime.crash}>
            <GardenContext value={stage.garden}>
              <OpenGarden />
            </GardenContext>
          </ErrorBoundary>
        )}
        {stage.name === 'failed' && (
          <AppearanceProvider
            theme={stage.settings?.theme ?? 'system'}
            language={stage.settings?.language ?? deviceLanguage()}
          >
            <FailureScreen failure={stage.failure} runtime={runtime} />
          </AppearanceProvider>
        )}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

function OpenGarden(): ReactElement {
  const { theme, language } = useSettings();
  return (
    <AppearanceProvider theme={theme} language={language}>
      <Shell />
    </AppearanceProvider>
  );
}
