export async function chooseTileAction(app, title, actionLabel) {
  await app.tapButton(`More for ${title}`);
  await app.tapMenuItem(actionLabel);
}

/** Hands a file to the app as the share sheet does. */
export function shareFileToApp(app, { name, bytes }) {
  return app.page.evaluate(
    file => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(
        new File([new Uint8Array(file.byteValues)], file.name),
      );
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, byteValues: Array.from(bytes) },
  );
}

/** Makes the next render of a sheet throw. */
export function injectRenderError(app) {
  return app.page.evaluate(
    "void (devServices.PdfPageView = () => { throw new Error('injected render error'); })",
  );
}
