import { memo, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { convertPathToUri } from './file-uri.js';

// PDFKit reports a loaded document before it draws, and has no event for the first pixels.
const FIRST_PAINT_DELAY_MS = 250;

// Memoized, because the native view reloads on any change of props.
const NativePage = memo(function NativePage({ path, width, height, onResult }) {
  return (
    <Pdf
      singlePage
      source={{ uri: convertPathToUri(path) }}
      fitPolicy={2}
      spacing={0}
      scale={1}
      minScale={1}
      maxScale={1}
      enableDoubleTapZoom={false}
      style={{ width, height, backgroundColor: 'transparent' }}
      renderActivityIndicator={() => null}
      onLoadComplete={() => onResult({})}
      onError={error => onResult({ error })}
    />
  );
});

export function PdfPageView({ path, width, height, onLoad, onError }) {
  const [result, setResult] = useState(null);
  const reportResult = useEffectEvent(({ error }) =>
    error ? onError?.(error) : onLoad?.(),
  );

  useEffect(() => {
    if (!result) return undefined;
    const timer = setTimeout(() => reportResult(result), FIRST_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [result]);

  // The native view fits the page only when it loads, so a new size needs a new view.
  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <NativePage
        key={`${width}x${height}`}
        path={path}
        width={width}
        height={height}
        onResult={setResult}
      />
    </View>
  );
}
