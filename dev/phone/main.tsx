import '../../app/src/platform/native/polyfills';
import { AppRegistry, type TurboModule, TurboModuleRegistry } from 'react-native';
import { name as appName } from '../../app/app.json';
import { App } from '../../app/src/app/App';
import { createNativeServices } from '../../app/src/platform/native/createNativeServices';

const API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The dev server runs on the machine from which Metro serves this bundle. */
function getDevServerUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return `http://${new URL(sourceCode.getConstants().scriptURL).hostname}:${API_PORT}`;
}

const services = { ...createNativeServices(), serverUrl: getDevServerUrl() };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
