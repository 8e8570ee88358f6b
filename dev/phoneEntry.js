// Runs on a phone or simulator with the real services, and needs no store account.
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createServices } from '../services/createServices';
import { PersistentFakeBilling } from './PersistentFakeBilling';

const realServices = createServices();
const services = {
  ...realServices,
  billing: new PersistentFakeBilling(realServices.clock, realServices.storage),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
