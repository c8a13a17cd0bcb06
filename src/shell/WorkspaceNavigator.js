import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ReauthenticationScreen } from '../auth/ReauthenticationScreen.js';
import { CheckSetsScreen } from '../check-sets/CheckSetsScreen.js';
import { NewCheckSetScreen } from '../check-sets/NewCheckSetScreen.js';
import { PushBanner } from '../check-sets/PushBanner.js';
import { ReviewScreen } from '../check-sets/ReviewScreen.js';
import { EditorScreen } from '../editor/EditorScreen.js';
import { LibraryScreen } from '../library/LibraryScreen.js';
import { SettingsScreen } from '../settings/SettingsScreen.js';
import { useDeepLink } from '../ui/hooks/use-deep-link.js';
import { useServices } from '../ui/services-context.js';
import { colors } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { navigateToTab } from './navigate-to-tab.js';
import { TabLayout } from './TabLayout.js';

const Stack = createStackNavigator();

const renderTabLayout = ({ children }) => <TabLayout>{children}</TabLayout>;

export function WorkspaceNavigator() {
  const { linkService } = useServices();
  const { importQueue } = useWorkspace();
  const navigationRef = useNavigationContainerRef();
  const openCheckSet = checkSetId =>
    navigateToTab(navigationRef, 'CheckSets', { checkSetId });

  useDeepLink('check-set', link => openCheckSet(link.checkSetId));
  useEffect(
    () =>
      linkService.subscribeToFiles(file => {
        importQueue.importFile(file);
        navigateToTab(navigationRef, 'Library');
      }),
    [linkService, importQueue, navigationRef],
  );

  // The swipe-back gesture is off because it would take strokes that start at the screen's edge.
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          gestureEnabled: false,
          cardStyle: styles.card,
        }}
      >
        <Stack.Group
          screenLayout={renderTabLayout}
          screenOptions={{ animation: 'none' }}
        >
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="CheckSets" component={CheckSetsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="NewCheckSet" component={NewCheckSetScreen} />
        <Stack.Screen
          name="Reauthentication"
          component={ReauthenticationScreen}
        />
      </Stack.Navigator>
      <PushBanner onOpenCheckSet={openCheckSet} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background, flex: 1 },
});
