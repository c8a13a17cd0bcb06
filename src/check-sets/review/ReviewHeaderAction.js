import Send from 'lucide-react-native/icons/send';
import { useEditor } from '../../editor/editor-context.js';
import { Button } from '../../ui/controls/Button.js';
import { IconButton } from '../../ui/controls/IconButton.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { Menu } from '../../ui/overlays/Menu.js';
import { useMenu } from '../../ui/overlays/use-menu.js';
import { RouteDialog } from '../RouteDialog.js';
import { useCheckSet } from '../sync-hooks.js';
import { useRouteActions } from '../use-route-actions.js';

const MIN_INLINE_LABEL_WIDTH_PX = 820;

/** Send on, Return and Complete in the editor's header. */
export function ReviewHeaderAction({ checkSetId, onQueued }) {
  const checkSet = useCheckSet(checkSetId);
  return checkSet ? (
    <RouteMenu checkSet={checkSet} onQueued={onQueued} />
  ) : null;
}

function RouteMenu({ checkSet, onQueued }) {
  const editor = useEditor();
  const menu = useMenu();
  const { width, isCompact } = useLayout();
  // The compact header gives this button a row of its own.
  const hasLabel = isCompact || width >= MIN_INLINE_LABEL_WIDTH_PX;
  const { items, dialogProps } = useRouteActions(checkSet);

  function openMenu() {
    // Typed text or a half-drawn outline goes with the set.
    editor.commitPendingWork();
    menu.openMenu();
  }

  const buttonProps = {
    ref: menu.anchorRef,
    icon: Send,
    label: 'Finish review',
    onPress: openMenu,
  };
  return (
    <>
      {items.length > 0 &&
        (hasLabel ? (
          <Button variant="brand" {...buttonProps} />
        ) : (
          <IconButton color="brand" {...buttonProps} />
        ))}
      <Menu
        anchor={menu.anchor}
        items={[...items].reverse()}
        onClose={menu.closeMenu}
      />
      {dialogProps && <RouteDialog {...dialogProps} onQueued={onQueued} />}
    </>
  );
}
