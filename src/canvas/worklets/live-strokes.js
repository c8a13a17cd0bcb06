// A live stroke is { pressId, path, x, y }: an SVG path in display space and its last point.
// A finished stroke stays in the list until the overlay has drawn its markup.

function getDisplayPoint(touch, viewport) {
  'worklet';
  return {
    x: (touch.x - viewport.x) / viewport.scale,
    y: (touch.y - viewport.y) / viewport.scale,
  };
}

function formatPoint(x, y) {
  'worklet';
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

export function startStroke(strokes, pressId, touch, viewport) {
  'worklet';
  const { x, y } = getDisplayPoint(touch, viewport);
  return strokes.concat({ pressId, path: `M${formatPoint(x, y)}`, x, y });
}

export function extendStroke(strokes, pressId, touch, viewport) {
  'worklet';
  const { x, y } = getDisplayPoint(touch, viewport);
  return strokes.map(stroke => {
    if (stroke.pressId !== pressId) {
      return stroke;
    }
    const control = formatPoint(stroke.x, stroke.y);
    const midpoint = formatPoint((stroke.x + x) / 2, (stroke.y + y) / 2);
    return { pressId, path: `${stroke.path}Q${control} ${midpoint}`, x, y };
  });
}

export function removeStroke(liveStrokes, pressId) {
  'worklet';
  liveStrokes.set(
    liveStrokes.get().filter(stroke => stroke.pressId !== pressId),
  );
}

export function joinStrokePaths(strokes) {
  'worklet';
  return strokes.reduce(
    (joinedPath, { path, x, y }) => `${joinedPath}${path}L${formatPoint(x, y)}`,
    'M0 0',
  );
}
