import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './services/createServices';

const services = createServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
