import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { DetailParams, HomeParams } from '../types/routes';

/** The ways from one screen to another. */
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
      tab: <Name extends keyof HomeParams>(
        screen: Name,
        params?: HomeParams[Name],
      ) =>
        navigation.dispatch(
          CommonActions.navigate(`${screen}Tab`, { screen, params, pop: true }),
        ),
      connection: () =>
        navigation.dispatch(CommonActions.navigate('Connection')),
      indexerSetup: () =>
        navigation.dispatch(
          CommonActions.navigate('Connection', { addIndexer: true }),
        ),
    }),
    [navigation],
  );
}
