import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BlankPage } from '@/components/Blank';
import { PushButton } from '@/components/Buttons';
import { GLYPH_FONT } from '@/components/Glyph';
import { OverlayHost } from '@/components/overlay';
import { ToastLayer } from '@/components/toasts';
import { DropVeil } from '@/features/importing';
import { usePalette } from '@/hooks/usePalette';
import { RootNavigator } from '@/navigation/RootNavigator';
import { startServices } from '@/services';

const NO_STORAGE_HELP =
  Platform.OS === 'web'
    ? 'Open it over HTTPS or from localhost, in a window that is not private.'
    : 'Free some space on this device, then retry.';

export default function PagefoldApp(): ReactElement {
  const { page } = usePalette();
  const [launch, setLaunch] = useState<'starting' | 'ready' | 'no-storage'>('starting');

  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (launch !== 'starting') return void hideAsync();
    // The app is usable without its icons, so a font that fails to load does not hold it up.
    Promise.all([startServices(), loadAsync(GLYPH_FONT).catch(() => undefined)]).then(
      () => setLaunch('ready'),
      () => setLaunch('no-storage'),
    );
  }, [launch]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <OverlayHost>
          {launch === 'ready' && <RootNavigator />}
          {launch === 'no-storage' && (
            <BlankPage glyph="server-outline" title="Pagefold can't reach its storage" help={NO_STORAGE_HELP}>
              <PushButton title="Retry" look="gradient" onPress={() => setLaunch('starting')} />
            </BlankPage>
          )}
        </OverlayHost>
        <DropVeil />
        <ToastLayer />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
