import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, else the first Chromium on `PATH`. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Returns Playwright's launch options, with `extraArguments` for Chromium. */
export function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromium(),
    // Each window would otherwise render its address bar's pop-ups, for over a second of CPU time.
    args: [
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      ...extraArguments,
    ],
  };
}
