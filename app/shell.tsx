import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { SheetHost } from '@/components/sheet-host';
import { OverlayHost } from '@/components/ui/overlay-host';
import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useTheme } from '@/contexts/theme';
import { useStack } from '@/hooks/routes';
import { useClockSync } from '@/hooks/use-clock-sync';
import { useNotificationResponses } from '@/hooks/use-notification-responses';
import { recoverFromLastRun } from '@/lib/actions/photos';

import { Navigation } from './navigation';

/** The screens, with the sheets and dialogs that lie over them. */
export function Shell(): ReactElement {
  const { t } = useLocale();
  const { scheme, palette } = useTheme();
  const [ready, setReady] = useState(false);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: palette.page, card: palette.page } }}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={() => setReady(true)}
    >
      <OverlayHost sheet={<SheetHost />}>
        <Navigation />
      </OverlayHost>
      {ready && <StartupTasks />}
    </NavigationContainer>
  );
}

/** The work that starts once the database and the navigator are both ready. */
function StartupTasks(): null {
  const garden = useGarden();
  const stack = useStack();
  useClockSync();
  useNotificationResponses();
  useEffect(() => {
    hideSplash();
    recoverFromLastRun(garden)
      .then((editor) => editor && stack.navigate('fertilizerEditor', editor))
      .catch(garden.logError);
  }, [garden, stack]);
  return null;
}
