import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExpiredSignInBanner } from '../auth/ExpiredSignInBanner.js';
import { HandoffOffer } from '../check-sets/HandoffOffer.js';
import { Avatar } from '../ui/Avatar.js';
import { Touchable } from '../ui/controls/Touchable.js';
import { useLayout } from '../ui/layout/use-layout.js';
import { colors } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { BrandHeader } from './BrandHeader.js';
import { navigateToTab } from './navigate-to-tab.js';
import { TabBar } from './TabBar.js';

/** The header, navigation and banners around a tab's screen. */
export function TabLayout({ children }) {
  const { user } = useWorkspace();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <View style={styles.screen}>
      <BrandHeader>
        <Touchable
          aria-label={`Profile of ${user.displayName}`}
          style={styles.profileButton}
          onPress={() => navigateToTab(navigation, 'Settings')}
        >
          <Avatar initials={user.initials} color={user.inkColor} />
        </Touchable>
      </BrandHeader>
      <View
        style={[
          styles.body,
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {isWide && <TabBar isSidebar />}
        <View
          style={[styles.content, isWide && { paddingBottom: insets.bottom }]}
        >
          <ExpiredSignInBanner />
          <HandoffOffer />
          {children}
        </View>
      </View>
      {!isWide && <TabBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  profileButton: { padding: 6 },
  body: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
