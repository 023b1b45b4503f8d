import {fork} from 'node:child_process';
import path from 'node:path';

export default async function startDemoServer() {
  const serverProcess = fork(path.join(__dirname, 'demoServer.mjs'));
  globalThis.demoServerProcess = serverProcess;
  const demoServer = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`demoServer.mjs exited with code ${exitCode}.`)),
    );
  });
  process.env.DEMO_SERVER = JSON.stringify(demoServer);
}
