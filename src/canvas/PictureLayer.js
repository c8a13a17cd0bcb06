import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetGroup } from './SheetGroup.js';

/**
 * A separate canvas for static markups, so that a drag does not redraw them. With `isMultiplied`
 * the whole view multiplies with the sheet, since Skia cannot blend with the native view below it.
 */
export const PictureLayer = memo(function PictureLayer({
  page,
  liveViewport,
  picture,
  badgePicture,
  isMultiplied,
  children,
}) {
  return (
    <View style={[StyleSheet.absoluteFill, isMultiplied && styles.multiplied]}>
      <Canvas style={styles.canvas} colorSpace="srgb">
        <SheetGroup page={page} liveViewport={liveViewport}>
          {picture && <Picture picture={picture} />}
          {badgePicture && <Picture picture={badgePicture} />}
        </SheetGroup>
        {children}
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  multiplied: { mixBlendMode: 'multiply' },
});
