import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import PagefoldApp from './App';

void preventAutoHideAsync();
registerRootComponent(PagefoldApp);
