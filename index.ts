import { startApp } from './src/app/startApp';
import { createDeviceServices } from './src/device/createDeviceServices';

startApp(createDeviceServices());
