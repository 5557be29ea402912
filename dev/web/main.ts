import { createWebServices } from '../../app/src/platform/web/createWebServices';
import '../../app/web/styleSheets';
import { renderApp } from '../../app/web/renderApp';
import { createBannerPushGateway } from './createBannerPushGateway';
import { createFrameServices } from './frame/createFrameServices';
import { FRAME_NAME } from './frame/frameControls';

const services = window.name === FRAME_NAME ? createFrameServices() : createWebServices();
renderApp({ ...services, pushGateway: createBannerPushGateway() });
