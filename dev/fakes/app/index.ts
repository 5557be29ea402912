export * from './createFakeNetworkAdapter';
export * from './createFakeServices';
export * from './device';
export * from './instanceCoordinator';
export * from './photoCapture';
export * from './pushGateway';
export * from './qrScanner';
export * from './storage';
