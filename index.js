import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {readApiUrl} from './src/platform/apiUrl';
import {dateTimePicker} from './src/platform/dateTimePicker';
import {documentExporter} from './src/platform/documentExporter';
import {documentPicker} from './src/platform/documentPicker';
import {fileStorage} from './src/platform/fileStorage';
import {imagePicker} from './src/platform/imagePicker';
import {keyValueStorage} from './src/platform/keyValueStorage';
import {locationProvider} from './src/platform/locationProvider';
import {locationTracker} from './src/platform/locationTracker';
import {createNetworkMonitor} from './src/platform/networkMonitor';
import {tokenStorage} from './src/platform/tokenStorage';

const apiUrl = readApiUrl();

const platform = {
  tokenStorage,
  keyValueStorage,
  fileStorage,
  networkMonitor: createNetworkMonitor(apiUrl),
  locationProvider,
  locationTracker,
  imagePicker,
  dateTimePicker,
  documentExporter,
  documentPicker,
};

function NativeApp() {
  return <App platform={platform} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
