import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { DetailParams, TabRootParams } from '../../types/routes';
import type { EndpointName } from '../../types/transport';

/** Navigation to other screens. */
export function useOpen() {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      /** Opens a detail on top of the current tab. */
      detail: <Name extends keyof DetailParams>(
        name: Name,
        params: DetailParams[Name],
      ) => navigation.dispatch(StackActions.push(name, params)),
      /** Switches to a tab and shows its first screen. */
      tab: <Name extends keyof TabRootParams>(
        screen: Name,
        params?: TabRootParams[Name],
      ) =>
        navigation.dispatch(
          CommonActions.navigate(`${screen}Tab`, { screen, params, pop: true }),
        ),
      connection: () =>
        navigation.dispatch(CommonActions.navigate('Connection')),
      /** Opens setup at one endpoint, with what is wrong with it. */
      endpointSetup: (endpoint?: EndpointName) =>
        navigation.dispatch(CommonActions.navigate('Connection', { endpoint })),
      indexerSetup: () =>
        navigation.dispatch(
          CommonActions.navigate('Connection', { addIndexer: true }),
        ),
    }),
    [navigation],
  );
}
