// Preloaded into a server process. These calls fail for a user id with no passwd entry and no HOME.
import {syncBuiltinESMExports} from 'node:module';
import os from 'node:os';

for (const name of ['userInfo', 'homedir']) {
  os[name] = () => {
    throw new Error(`os.${name} returned ENOENT`);
  };
}
syncBuiltinESMExports();
