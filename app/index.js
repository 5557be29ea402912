// The entry point of release builds. Debug builds load dev/index.js.
import './src/platform/native/polyfills';
import { createElement, useMemo } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const nativeServices = createNativeServices();

/** MainActivity and SceneDelegate pass the build setting PUTLOG_SERVER_HOST as `serverHost`. */
function Root({ serverHost }) {
  const services = useMemo(
    () => ({ ...nativeServices, serverUrl: `https://${serverHost}` }),
    [serverHost],
  );
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
