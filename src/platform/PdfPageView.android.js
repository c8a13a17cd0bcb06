import { PdfView } from 'react-native-pdf-light';

export function PdfPageView({ path, width, height, onLoad, onError }) {
  return (
    <PdfView
      source={path}
      page={0}
      resizeMode="contain"
      style={{ width, height }}
      onLoadComplete={onLoad}
      onError={onError}
    />
  );
}
