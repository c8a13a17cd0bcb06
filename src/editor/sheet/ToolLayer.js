import { Canvas, Picture } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CursorMark } from '../../canvas/CursorMark.js';
import {
  Flash,
  GuideLine,
  Handles,
  HighlightBox,
  ScaleRegions,
} from '../../canvas/Highlights.js';
import { Loupe } from '../../canvas/Loupe.js';
import { LoupeLabel } from '../../canvas/LoupeLabel.js';
import { SheetGroup } from '../../canvas/SheetGroup.js';
import { recordDisplayList } from '../../canvas/skia-renderer.js';
import { getUserToScreenMatrix } from '../../canvas/viewport.js';
import { colors } from '../../ui/theme.js';
import { getToolOverlay } from '../controller/tool-overlay.js';
import { useDocumentState, useEditor } from '../editor-context.js';
import { useLoupe } from './use-loupe.js';

/** Draws what changes during a drag: the draft, handles, highlights, snap indicator and loupe. */
export function ToolLayer({
  context,
  liveViewport,
  markupPicture,
  imagesById,
  children,
}) {
  const editor = useEditor();
  const state = useStore(editor.store);
  useDocumentState(({ revision }) => revision);
  const loupe = useLoupe(state);

  const { page } = context;
  const pixelSize = 1 / state.viewport.scale;
  const overlay = getToolOverlay(editor);
  const draftPicture = overlay.draftItems.length > 0 && (
    <Picture
      picture={recordDisplayList(overlay.draftItems, page.cropBox, imagesById)}
    />
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Canvas style={styles.canvas} colorSpace="srgb">
        <SheetGroup page={page} liveViewport={liveViewport}>
          {overlay.regions.length > 0 && (
            <ScaleRegions
              regions={overlay.regions}
              page={page}
              pixelSize={pixelSize}
            />
          )}
          {overlay.highlightRects.map((rect, index) => (
            <HighlightBox
              key={index}
              rect={rect}
              variant="label"
              pixelSize={pixelSize}
            />
          ))}
          {state.flash && <Flash flash={state.flash} pixelSize={pixelSize} />}
          {draftPicture}
          {overlay.selectionRect && (
            <HighlightBox
              rect={overlay.selectionRect}
              variant="selection"
              pixelSize={pixelSize}
            />
          )}
          {overlay.guidePoints.length === 2 && (
            <GuideLine
              points={overlay.guidePoints}
              color={colors.accent}
              pixelSize={pixelSize}
            />
          )}
          {overlay.handlePoints.length > 0 && (
            <Handles
              points={overlay.handlePoints}
              liveViewport={liveViewport}
            />
          )}
        </SheetGroup>
        {children}
        {loupe && (
          <>
            <CursorMark
              hasHalo
              cursor={loupe.cursor}
              userToScreen={getUserToScreenMatrix(page, state.viewport)}
            />
            <Loupe {...loupe}>
              {markupPicture && <Picture picture={markupPicture} />}
              {draftPicture}
            </Loupe>
          </>
        )}
      </Canvas>
      {loupe && (
        <LoupeLabel
          center={loupe.layout.center}
          canvasWidth={state.canvasSize.width}
          valueText={overlay.valueText}
          snap={loupe.cursor.snap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
