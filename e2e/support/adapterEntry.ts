import { createIndexedDbStore } from '../../app/src/platform/web/createIndexedDbStore';
import { createWebInstanceCoordinator } from '../../app/src/platform/web/createWebInstanceCoordinator';
import { createWebPhotoCapture } from '../../app/src/platform/web/createWebPhotoCapture';
import { createWebPhotoFileStore } from '../../app/src/platform/web/createWebPhotoFileStore';
import { webFileDownloader } from '../../app/src/platform/web/webFileDownloader';
import { createFakeInstanceCoordinator } from '../../dev/fakes/app/instanceCoordinator';
import { createFakeKeyValueStore, createFakePhotoFileStore } from '../../dev/fakes/app/storage';

const fakeStores = {
  keyValueStore: createFakeKeyValueStore(),
  photoFileStore: createFakePhotoFileStore(),
};
const fakeCoordinator = createFakeInstanceCoordinator();

/** Each call returns the adapters of another app instance on the same storage. */
globalThis.adapterFactories = {
  fake: () => ({ ...fakeStores, instanceCoordinator: fakeCoordinator.createPeer() }),
  web: () => ({
    keyValueStore: createIndexedDbStore('values'),
    photoFileStore: createWebPhotoFileStore('photos'),
    instanceCoordinator: createWebInstanceCoordinator('test'),
    photoCapture: createWebPhotoCapture(),
    fileDownloader: webFileDownloader,
  }),
};
