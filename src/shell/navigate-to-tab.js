import { CommonActions } from '@react-navigation/native';

/** Tabs are screens of the stack. Library stays at its bottom, so Android's back button leads there. */
export function navigateToTab(navigation, name, params) {
  navigation.dispatch(state => {
    const [libraryRoute] = state.routes;
    const routes =
      name === libraryRoute.name
        ? [libraryRoute]
        : [libraryRoute, { name, params }];
    return CommonActions.reset({ index: routes.length - 1, routes });
  });
}
