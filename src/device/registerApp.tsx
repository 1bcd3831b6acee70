import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as moduleName } from '../../app.json';
import type { Services } from '../context/ServicesContext';

export function registerApp(services: Services): void {
  AppRegistry.registerComponent(moduleName, () => () => <App {...services} />);
}
