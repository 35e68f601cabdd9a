import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { openPath } from './container';
import type { RootParams, TabParams, TeamParams } from './routes';

type Params = RootParams & TeamParams & { Tabs: NavigatorScreenParams<TabParams> };

/** Goes to any screen of the open team, or to one outside teams. */
export const useNavigator = () => useNavigation<NativeStackNavigationProp<Params>>();

type ParamsOf<Name extends keyof (Params & TabParams)> = NonNullable<(Params & TabParams)[Name]>;

export const useParams = <Name extends keyof (Params & TabParams)>() =>
  (useRoute().params ?? {}) as ParamsOf<Name>;

/** Back, or to the start when a link opened this screen directly. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : openPath('/'));
}
