// Exceeds the frames between a layout and the start of its animation. Playwright waits for only two.
const STABLE_FRAME_COUNT = 8;

/**
 * Resolves once `element` has not moved for `frameCount` frames. It runs in the page, so it
 * avoids async syntax, which Babel would turn into a call to a helper.
 */
function waitForStableFrames(element, frameCount) {
  return new Promise(resolve => {
    function checkFrame(previousBox, stableCount) {
      const box = JSON.stringify(element.getBoundingClientRect());
      const count = box === previousBox ? stableCount + 1 : 0;
      if (count >= frameCount) resolve();
      else requestAnimationFrame(() => checkFrame(box, count));
    }
    checkFrame(null, 0);
  });
}

export const waitForStableElement = locator =>
  locator.evaluate(waitForStableFrames, STABLE_FRAME_COUNT);
