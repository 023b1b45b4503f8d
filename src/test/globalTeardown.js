import {once} from 'node:events';

export default async function stopDemoServer() {
  const serverProcess = globalThis.demoServerProcess;
  if (serverProcess.connected) {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  }
}
