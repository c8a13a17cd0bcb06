import { useRef, useState } from 'react';

/** Holds the state of a menu that opens beside the view that has `anchorRef`. */
export function useMenu() {
  const anchorRef = useRef(null);
  const [anchor, setAnchor] = useState(null);
  return {
    anchorRef,
    anchor,
    openMenu: () =>
      anchorRef.current.measureInWindow((x, y, width, height) =>
        setAnchor({ x, y, width, height }),
      ),
    closeMenu: () => setAnchor(null),
  };
}
