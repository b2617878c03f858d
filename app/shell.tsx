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
import { useLook } from '@/contexts/look';
import { useStack } from '@/hooks/routes';
import { useOverlayStore } from '@/hooks/stores/overlays';
import { useKeepingTime } from '@/hooks/use-keeping-time';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useWords } from '@/hooks/use-words';
import { settlePhotos } from '@/lib/actions/photos';

import { Navigation } from './navigation';

/** The screens, with the sheets, dialogs and toast that lie over them. */
export function Shell(): ReactElement {
  const { t } = useWords();
  const { scheme, palette } = useLook();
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
      {ready && <Duties />}
    </NavigationContainer>
  );
}

/** The work that starts once the database and the navigator are both ready. */
function Duties(): null {
  const garden = useGarden();
  const stack = useStack();
  useKeepingTime();
  useNotificationTaps();
  useEffect(() => {
    hideSplash();
    settlePhotos(garden)
      .then((editor) => editor && stack.navigate('fertilizerEditor', editor))
      .catch(garden.logError);
  }, [garden, stack]);
  return null;
}
