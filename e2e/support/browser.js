import { chromium } from 'playwright-core';
import { findProgram } from '../../dev/find-program.js';

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    // Skia draws with WebGL, which needs the software renderer on a machine without a GPU.
    args: [
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      '--disable-background-networking',
      // Firestore probes an outside host after a transport error. Tests stay on this machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}
