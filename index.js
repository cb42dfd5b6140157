import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createClientFactory } from './src/services/wazuh/clientFactory';

const device = createDeviceServices();
const createClients = createClientFactory(device);

const Root = () => <App device={device} createClients={createClients} />;

AppRegistry.registerComponent(name, () => Root);
