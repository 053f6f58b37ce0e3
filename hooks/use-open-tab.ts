import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

type Tabs = ReactNavigation.TabParamList;
type OpenTab = <Name extends keyof Tabs>(name: Name, params?: Tabs[Name]) => void;

/** Returns a function that opens a tab, closing the screens that cover the tab bar. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      navigation.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })),
    [navigation],
  );
}
