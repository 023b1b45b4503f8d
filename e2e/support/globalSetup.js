export {buildBrowserApp as default} from '@tallyday/dev/testing/browserApp.js';
