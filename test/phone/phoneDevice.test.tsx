import '../support/native/installNativeModules';

import { act, renderHook } from '@testing-library/react-native';

import { phoneDevice } from '../../src/phone/phoneDevice';
import { changeSystemLanguage } from '../support/native/localizationModule';

test('a change of the system language is noticed while the app runs', () => {
  const { result } = renderHook(phoneDevice.useLocaleTags);

  act(() => changeSystemLanguage('de-AT'));

  expect(result.current).toEqual(['de-AT']);
});
