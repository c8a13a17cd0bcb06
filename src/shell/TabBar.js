import { useNavigation, useRoute } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { selectWaitingCount } from '../sync/selectors.js';
import { Touchable } from '../ui/controls/Touchable.js';
import { Icon } from '../ui/Icon.js';
import { CountBadge } from '../ui/status/CountBadge.js';
import { Text } from '../ui/Text.js';
import { colors, radii, spacing } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { navigateToTab } from './navigate-to-tab.js';

function Tab({ name, label, icon, count = 0, isSidebar }) {
  const navigation = useNavigation();
  const isSelected = useRoute().name === name;
  const sidebarVariant = isSelected ? 'bodyStrong' : 'body';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-selected={isSelected}
      style={[
        isSidebar ? styles.sidebarTab : styles.bottomTab,
        isSelected && styles.selectedTab,
      ]}
      onPress={() => !isSelected && navigateToTab(navigation, name)}
    >
      <Icon icon={icon} color={isSelected ? 'accent' : 'text'} />
      <Text
        variant={isSidebar ? sidebarVariant : 'toolLabel'}
        color={isSelected ? 'accent' : 'text'}
        style={isSidebar && styles.sidebarLabel}
      >
        {label}
      </Text>
      <View style={!isSidebar && styles.bottomCount}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function TabBar({ isSidebar = false }) {
  const insets = useSafeAreaInsets();
  const waitingCount = useStore(useWorkspace().sync.store, selectWaitingCount);
  return (
    <View
      role="tablist"
      style={[
        isSidebar ? styles.sidebar : styles.bottomBar,
        { paddingBottom: insets.bottom + spacing.xs },
      ]}
    >
      <Tab
        name="Library"
        label="Library"
        icon={LayoutGrid}
        isSidebar={isSidebar}
      />
      <Tab
        name="CheckSets"
        label="Check Sets"
        icon={Inbox}
        count={waitingCount}
        isSidebar={isSidebar}
      />
      <Tab
        name="Settings"
        label="Settings"
        icon={Settings}
        isSidebar={isSidebar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRightWidth: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    width: 216,
  },
  sidebarTab: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  sidebarLabel: { flex: 1 },
  bottomBar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xs,
  },
  bottomTab: {
    alignItems: 'center',
    gap: 2,
    justifyContent: 'center',
    minHeight: 52,
    minWidth: 96,
  },
  bottomCount: { left: '56%', position: 'absolute', top: 0 },
  selectedTab: {
    backgroundColor: colors.accentSoft,
    borderRadius: radii.control,
  },
});
