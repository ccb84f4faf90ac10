import 'react-native-get-random-values';
import './src/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createDeviceServices } from './src/core/infrastructure/device/createDeviceServices';

const deviceServices = createDeviceServices();

function Root() {
  return <App deviceServices={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
