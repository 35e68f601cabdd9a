import {
  findFocusedRoute,
  getStateFromPath,
  LinkingContext,
  StackActions,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext } from 'react';
import { openPath } from './container';

/** Pushes the screen at a path of the open team onto the stack, so that Back returns to the caller. */
export function usePushPath() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const config = useContext(LinkingContext).options?.config;
  return (path: string) => {
    const state = getStateFromPath(path, config);
    const route = state && findFocusedRoute(state);
    const isStackRoute = route && navigation.getState().routeNames.includes(route.name);
    if (isStackRoute) navigation.dispatch(StackActions.push(route.name, route.params));
    else openPath(path);
  };
}
