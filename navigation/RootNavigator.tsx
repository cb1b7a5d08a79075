import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PALETTES } from '@/constants/theme';
import { DeletePagesScreen } from '@/features/deletePages';
import { FilesScreen } from '@/features/files';
import { useArrivals } from '@/features/importing';
import { LockScreen } from '@/features/lock';
import { MergeScreen } from '@/features/merge';
import { PreviewScreen } from '@/features/preview';
import { OutcomeScreen } from '@/features/result';
import { SettingsHome } from '@/features/settings';
import { SplitScreen } from '@/features/split';
import { TextPageScreen } from '@/features/textPage';
import { ToolsHome } from '@/features/tools';
import { useSchemeName } from '@/hooks/usePalette';
import type { StackRoutes, TabRoutes } from '@/hooks/useRoutes';

import { KEEP_LAID_OUT, layOutScreen } from './coveredScreens';
import { PillTabBar } from './PillTabBar';

const TabFlow = createBottomTabNavigator<TabRoutes>();
const StackFlow = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEMES: Record<keyof typeof PALETTES, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

function MainTabs(): ReactElement {
  useArrivals();
  return (
    <TabFlow.Navigator
      screenLayout={layOutScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      <TabFlow.Screen name="Tools" component={ToolsHome} />
      <TabFlow.Screen name="Files" component={FilesScreen} />
      <TabFlow.Screen name="Settings" component={SettingsHome} />
    </TabFlow.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useSchemeName()]} documentTitle={{ formatter: () => 'Pagefold' }}>
      {/* The back gesture keeps to the edge, clear of dragging and swiping in lists. */}
      <StackFlow.Navigator
        screenLayout={layOutScreen}
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false, ...KEEP_LAID_OUT }}
      >
        <StackFlow.Screen name="Tabs" component={MainTabs} />
        <StackFlow.Screen name="Merge" component={MergeScreen} />
        <StackFlow.Screen name="TextPage" component={TextPageScreen} />
        <StackFlow.Screen name="Split" component={SplitScreen} />
        <StackFlow.Screen name="DeletePages" component={DeletePagesScreen} />
        <StackFlow.Screen name="Lock" component={LockScreen} />
        <StackFlow.Screen name="Result" component={OutcomeScreen} />
        <StackFlow.Screen name="Preview" component={PreviewScreen} />
      </StackFlow.Navigator>
    </NavigationContainer>
  );
}
