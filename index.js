import 'expo';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
