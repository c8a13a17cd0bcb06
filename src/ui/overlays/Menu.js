import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon.js';
import { Card } from '../layout/Card.js';
import { ListRow } from '../layout/ListRow.js';
import { shadows, spacing } from '../theme.js';
import { getMenuPosition, MENU_WIDTH_PX } from './menu-position.js';
import { Overlay } from './Overlay.js';

/** Shows `items` beside `anchor`, a window rectangle. Keep it mounted; a null anchor hides it. */
export function Menu({ anchor, items, onClose }) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const chosenItemRef = useRef(null);

  function runChosenItem() {
    const item = chosenItemRef.current;
    chosenItemRef.current = null;
    item?.onPress();
  }

  // iOS cannot present a dialog or a picker until this modal is dismissed. Android can, and
  // has no dismiss event.
  function chooseItem(item) {
    chosenItemRef.current = item;
    onClose();
    if (Platform.OS === 'android') {
      runChosenItem();
    }
  }

  return (
    <Overlay
      isVisible={Boolean(anchor)}
      onClose={onClose}
      onDismiss={runChosenItem}
    >
      {anchor && (
        <Card
          role="menu"
          style={[styles.menu, getMenuPosition({ anchor, windowSize, insets })]}
          onAccessibilityEscape={onClose}
        >
          <ScrollView alwaysBounceVertical={false}>
            {items.map(item => (
              <MenuItem
                key={item.label}
                item={item}
                onPress={() => chooseItem(item)}
              />
            ))}
          </ScrollView>
        </Card>
      )}
    </Overlay>
  );
}

function MenuItem({ item, onPress }) {
  const enabledColor = item.isDestructive ? 'danger' : 'text';
  return (
    <ListRow
      role="menuitem"
      title={item.label}
      icon={item.icon}
      color={item.isDisabled ? 'textDisabled' : enabledColor}
      isDisabled={item.isDisabled}
      isSelected={item.isSelected}
      trailing={
        item.isSelected && <Icon icon={Check} size={18} color="accent" />
      }
      style={styles.item}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  menu: {
    boxShadow: shadows.floating,
    position: 'absolute',
    width: MENU_WIDTH_PX,
  },
  item: { minHeight: 48, paddingHorizontal: spacing.lg },
});
