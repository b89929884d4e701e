import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a tool in a new screen. */
export function useToolOpener(): (params: ReactNavigation.RootParamList['Tool']) => void {
  const navigation = useNavigation();
  return (params) => {
    // On a tool's result, `navigate` would reuse that screen and its state.
    navigation.dispatch(StackActions.push('Tool', params));
  };
}
