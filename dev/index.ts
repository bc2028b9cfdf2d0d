import { startApp } from '../src/app/startApp';
import { createDevServices } from './browser/createDevServices';
import { emulateFontScale } from './browser/emulateFontScale';
import { emulateReturnKey } from './browser/emulateReturnKey';
import { emulateSystemBars } from './browser/emulateSystemBars';
import { renderPanel } from './panel/renderPanel';
import { Preview } from './Preview';

const parameters = new URLSearchParams(location.search);
if (parameters.has('systemBars')) emulateSystemBars();
if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
emulateReturnKey();

const services = createDevServices(parameters.get('fixedTime'));
globalThis.preview = new Preview(services, startApp(services));

// `public/preview.html` shows this page in a phone frame, with the panel beside it.
const panelElement = parent.document.getElementById('panel');
if (panelElement) renderPanel(panelElement, preview);
