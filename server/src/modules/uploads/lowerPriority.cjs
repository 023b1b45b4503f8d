// Preloaded into each photo worker. On Linux a priority belongs to one thread, so
// it is set before the thread pool that runs sharp starts and inherits it.
const os = require('node:os');

// A third of the server's CPU share. A lower one would time out photos on a busy machine.
const NICE_VALUE = 5;

os.setPriority(Math.max(os.getPriority(), NICE_VALUE));
