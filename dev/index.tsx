import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createBrowserHost } from './preview/browserHost';
import { applyTextScale } from './preview/textScale';
import { createStandInServices } from './standIns';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const host = createBrowserHost();
applyTextScale(host.switches);

createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext
    value={innerHeight > 700 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}
  >
    <App services={createStandInServices(host)} />
  </SafeAreaInsetsContext>
);
