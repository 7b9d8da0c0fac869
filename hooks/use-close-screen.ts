import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Return a function that goes back. If the screen is the only one, as after a link started the app,
 * it opens the first screen that the session allows.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return function closeScreen() {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  };
}
