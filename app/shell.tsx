import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { FeedingSheet } from '@/components/feeding/feeding-sheet';
import { LaterSheet } from '@/components/reminders/later-sheet';
import { ConfirmHost } from '@/components/ui/confirm';
import { Layer } from '@/components/ui/layer';
import { ToastHost } from '@/components/ui/toast';
import { useGarden } from '@/contexts/garden';
import { useTheme } from '@/contexts/theme';
import { useStack } from '@/hooks/routes';
import { useOverlayStore } from '@/hooks/stores/overlays';
import { useClockSync } from '@/hooks/use-clock-sync';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useLocale } from '@/hooks/use-locale';
import { recoverFromLastRun } from '@/lib/actions/photos';

import { Navigation } from './navigation';

/** The screens, with the sheets, dialogs and toast that lie over them. */
export function Shell(): ReactElement {
  const { t } = useLocale();
  const { scheme, palette } = useTheme();
  const covered = useOverlayStore(({ open }) => open.length > 0);
  const [ready, setReady] = useState(false);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: palette.page, card: palette.page } }}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={() => setReady(true)}
    >
      <Portal.Host>
        <Layer covered={covered}>
          <Navigation />
        </Layer>
        <FeedingSheet />
        <LaterSheet />
        <ConfirmHost />
      </Portal.Host>
      <ToastHost />
      {ready && <StartupTasks />}
    </NavigationContainer>
  );
}

/** The work that starts once the database and the navigator are both ready. */
function StartupTasks(): null {
  const garden = useGarden();
  const stack = useStack();
  useClockSync();
  useNotificationTaps();
  useEffect(() => {
    hideSplash();
    recoverFromLastRun(garden)
      .then((editor) => editor && stack.navigate('fertilizerEditor', editor))
      .catch(garden.logError);
  }, [garden, stack]);
  return null;
}
