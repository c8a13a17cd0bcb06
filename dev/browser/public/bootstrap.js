// Skia reads globalThis.CanvasKit on import, and Metro cannot bundle pdf.js, so both load before the app.
import * as pdfjs from '/pdfjs/build/pdf.mjs';

pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/build/pdf.worker.mjs';
globalThis.CanvasKit = await globalThis.CanvasKitInit({
  locateFile: fileName => `/canvaskit/${fileName}`,
});
await document.fonts.load('15px "Segoe UI"');

// After a touch on the sheet, a browser sends a click to whatever has appeared under the finger. A tablet does not.
document.addEventListener('touchend', event => {
  if (event.cancelable && event.target.closest('[role=img]'))
    event.preventDefault();
});

const script = document.createElement('script');
script.src = '/app.js';
document.body.append(script);
