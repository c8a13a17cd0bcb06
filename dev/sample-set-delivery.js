const SAMPLE_FILE_NAME = 'Riverside Clinic casework.pdf';
const DELIVERED_KEY = 'dev/is-sample-set-delivered';

/** Returns a `linkService` that also hands in the sample set once, as if it came from the share sheet. */
export function addSampleSetDelivery(
  { linkService, keyValueStore, fileSystem },
  previewUrl,
) {
  async function deliverSampleSet(onFile) {
    if (await keyValueStore.getItem(DELIVERED_KEY)) return;
    const response = await fetch(`${previewUrl}/sample-set.pdf`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    await keyValueStore.setItem(DELIVERED_KEY, true);
    onFile({
      name: SAMPLE_FILE_NAME,
      size: bytes.length,
      copyToPath: path => fileSystem.writeFile(path, bytes),
    });
  }

  return {
    ...linkService,
    subscribeToFiles(onFile) {
      deliverSampleSet(onFile);
      return linkService.subscribeToFiles(onFile);
    },
  };
}
