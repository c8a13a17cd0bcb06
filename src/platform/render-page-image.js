import PdfThumbnail from 'react-native-pdf-thumbnail';
import { fileSystem } from './file-system.js';
import { convertPathToUri, convertUriToPath } from './file-uri.js';

const JPEG_QUALITY_PERCENT = 92;

/** Writes page 0 of `pdfPath` to `outputPath` as a JPEG with one pixel per point. */
export async function renderPageImage({ pdfPath, outputPath }) {
  const { uri } = await PdfThumbnail.generate(
    convertPathToUri(pdfPath),
    0,
    JPEG_QUALITY_PERCENT,
  );
  await fileSystem.removePath(outputPath);
  await fileSystem.moveFile(convertUriToPath(uri), outputPath);
}
