import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import {
  buildInitialsBadges,
  buildScaleConflictBadges,
} from '../../canvas/badges.js';
import { LiveStroke } from '../../canvas/LiveStroke.js';
import { PictureLayer } from '../../canvas/PictureLayer.js';
import { recordDisplayList } from '../../canvas/skia-renderer.js';
import { useMarkupPictures } from '../../canvas/use-markup-pictures.js';
import { usePhotoImages } from '../../canvas/use-photo-images.js';
import { getVisibleRect } from '../../canvas/viewport.js';
import { expandRect } from '../../geometry/rect.js';
import { createCoveredTextCounter } from '../../markups/label-obstacles.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { useSheetScale } from '../editor-hooks.js';
import { ToolLayer } from './ToolLayer.js';

const selectEditedMarkupId = ({ preview, prompt }) =>
  (preview?.markup ?? prompt?.markup)?.id;

/** Returns a picture of other authors' initials and scale warnings, out to one canvas width around the view. */
function useBadgePicture(markups, context) {
  const userId = useEditor().user.id;
  const viewport = useEditorState(state => state.viewport);
  const canvasSize = useEditorState(state => state.canvasSize);
  const sheetScale = useSheetScale();
  const linework = useEditorState(state => state.linework);
  const lockedInk = useMemo(() => {
    const lockedMarkups = markups.filter(
      ({ authorId, authorInitials }) =>
        authorId && authorId !== userId && authorInitials,
    );
    const countCoveredTexts =
      lockedMarkups.length > 0
        ? createCoveredTextCounter({ context, markups, linework })
        : null;
    return { markups: lockedMarkups, countCoveredTexts };
  }, [markups, context, linework, userId]);
  return useMemo(() => {
    const rect = getVisibleRect({ page: context.page, viewport, canvasSize });
    if (!rect) {
      return null;
    }
    const pixelSize = 1 / viewport.scale;
    const visibleRect = expandRect(rect, canvasSize.width * pixelSize);
    const view = { context, pixelSize, visibleRect };
    const badges = buildInitialsBadges({
      ...view,
      ...lockedInk,
    }).concat(buildScaleConflictBadges({ ...view, markups, sheetScale }));
    return badges.length > 0 ? recordDisplayList(badges, visibleRect) : null;
  }, [markups, lockedInk, sheetScale, context, viewport, canvasSize]);
}

/** From the bottom up: the static markups, highlighter strokes (which a photo must not hide), and the active tool. */
export const MarkupLayers = memo(function MarkupLayers({
  markups,
  liveViewport,
  liveStrokes,
}) {
  const editor = useEditor();
  const page = useEditorState(state => state.page);
  const toolId = useEditorState(state => state.toolId);
  const editedMarkupId = useEditorState(selectEditedMarkupId);
  // The live stroke needs the tool styles too, so this subscribes to every setting.
  const { units } = useStore(editor.settings.store);

  const context = useMemo(() => ({ page, units }), [page, units]);
  const staticMarkups = useMemo(
    () => markups.filter(({ id }) => id !== editedMarkupId),
    [markups, editedMarkupId],
  );
  const imagesById = usePhotoImages(editor.session, markups);
  const { normalPicture, multipliedPicture } = useMarkupPictures({
    markups: staticMarkups,
    context,
    imagesById,
  });
  const badgePicture = useBadgePicture(markups, context);

  const isHighlighting = toolId === 'highlighter';
  const liveStroke = editor.getTool().isInkTool && (
    <LiveStroke
      {...editor.getDraftStyle(toolId)}
      liveViewport={liveViewport}
      liveStrokes={liveStrokes}
    />
  );

  return (
    <>
      <PictureLayer
        page={page}
        liveViewport={liveViewport}
        picture={normalPicture}
        badgePicture={badgePicture}
      />
      {(multipliedPicture || isHighlighting) && (
        <PictureLayer
          isMultiplied
          page={page}
          liveViewport={liveViewport}
          picture={multipliedPicture}
        >
          {isHighlighting && liveStroke}
        </PictureLayer>
      )}
      <ToolLayer
        context={context}
        liveViewport={liveViewport}
        markupPicture={normalPicture}
        imagesById={imagesById}
      >
        {!isHighlighting && liveStroke}
      </ToolLayer>
    </>
  );
});
