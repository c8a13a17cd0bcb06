import { useEffect, useEffectEvent, useRef } from 'react';
import { browserFileSystem, writeBlob } from './file-system.js';

const pdfjs = globalThis.pdfjsLib;
const worker = new pdfjs.PDFWorker({ verbosity: pdfjs.VerbosityLevel.ERRORS });

/** Returns a canvas with page 0 of `path`. `getPixelsPerPoint` receives the page's size. */
async function renderFirstPage(path, getPixelsPerPoint) {
  const pdfDocument = await pdfjs.getDocument({
    data: await browserFileSystem.readFile(path),
    worker,
    cMapUrl: '/pdfjs/cmaps/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  }).promise;
  try {
    const page = await pdfDocument.getPage(1);
    const viewport = page.getViewport({
      scale: getPixelsPerPoint(page.getViewport({ scale: 1 })),
    });
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(viewport.width));
    canvas.height = Math.max(1, Math.round(viewport.height));
    const transform = [
      canvas.width / viewport.width,
      0,
      0,
      canvas.height / viewport.height,
      0,
      0,
    ];
    await page.render({
      canvasContext: canvas.getContext('2d'),
      viewport,
      transform,
    }).promise;
    return canvas;
  } finally {
    await pdfDocument.destroy();
  }
}

export async function renderPageImage({ pdfPath, outputPath }) {
  const canvas = await renderFirstPage(pdfPath, () => 1);
  await writeBlob(
    outputPath,
    await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', 0.92)),
  );
}

export function PdfPageView({ path, width, height, onLoad, onError }) {
  const containerRef = useRef(null);
  const reportLoad = useEffectEvent(() => onLoad?.());
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    renderFirstPage(
      path,
      page =>
        devicePixelRatio * Math.min(width / page.width, height / page.height),
    ).then(
      canvas => {
        if (!isCurrent) return;
        canvas.style.cssText =
          'display: block; width: 100%; height: 100%; object-fit: contain';
        containerRef.current.replaceChildren(canvas);
        reportLoad();
      },
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [path, width, height]);

  return (
    <div ref={containerRef} style={{ width, height, pointerEvents: 'none' }} />
  );
}
