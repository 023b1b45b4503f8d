// Preloaded into a server process, to behave as under a user id with no passwd entry.
import {syncBuiltinESMExports} from 'node:module';
import os from 'node:os';

os.userInfo = () => {
  throw new Error('uv_os_get_passwd returned ENOENT');
};
os.homedir = () => process.env.HOME ?? os.userInfo().homedir;
syncBuiltinESMExports();
