import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppearanceProvider } from '@/components/appearance-provider';
import { ErrorBoundary } from '@/components/error-boundary';
import { GardenContext, GardenStateContext } from '@/contexts/garden';
import { SettingsContext } from '@/contexts/settings';
import { stateQuery } from '@/hooks/queries';
import type { Garden } from '@/lib/garden';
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
            <OpenGarden garden={stage.garden} />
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

function OpenGarden({ garden }: { garden: Garden }): ReactElement | null {
  const state = useQuery(stateQuery(garden)).data;
  if (!state) return null;
  const { settings } = state;
  return (
    <GardenContext value={garden}>
      <GardenStateContext value={state}>
        <SettingsContext value={settings}>
          <AppearanceProvider theme={settings.theme} language={settings.language}>
            <Shell />
          </AppearanceProvider>
        </SettingsContext>
      </GardenStateContext>
    </GardenContext>
  );
}
