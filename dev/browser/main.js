import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {dateTimePicker} from '../adapters/dateTimePicker';
import {documentExporter} from '../adapters/documentExporter';
import {documentPicker} from '../adapters/documentPicker';
import {fileStorage} from '../adapters/fileStorage';
import {imagePicker} from '../adapters/imagePicker';
import {keyValueStorage, tokenStorage} from '../adapters/localStorage';
import {locationProvider} from '../adapters/locationProvider';
import {locationTracker} from '../adapters/locationTracker';
import {networkMonitor} from '../adapters/networkMonitor';
import {createFakePushService} from '../fakes/pushService';
import {addSampleDrive} from '../fakes/sampleDrive';
import './page.css';

const pushService = createFakePushService([
  {delayMs: 60_000, message: {kind: 'request_submitted'}},
  {delayMs: 120_000, message: {kind: 'request_approved'}},
]);
pushService.register('browser');
// Lets the console and tests send a push: `pushService.emitMessage({})`.
window.pushService = pushService;

const platform = {
  tokenStorage,
  keyValueStorage,
  fileStorage,
  networkMonitor,
  locationProvider,
  locationTracker: addSampleDrive(
    locationTracker,
    document.getElementById('sample-drive'),
  ),
  imagePicker,
  dateTimePicker,
  documentExporter,
  documentPicker,
  pushService,
};

createRoot(document.getElementById('root')).render(
  <App platform={platform} apiUrl="/api" />,
);
