import '../support/native/installNativeModules';

import { screen } from '@testing-library/react-native';

import { phonePickers } from '../../src/phone/phonePickers';
import { DeviceError } from '../../src/utils/DeviceError';
import { launchApp, pressControl } from '../phone/phoneApp';
import { IS_IOS } from '../support/native/fakePhone';

jest.setTimeout(180_000);

test('a denied photo picker shows a toast that says how to allow access', async () => {
  jest.spyOn(phonePickers, 'pickPhotos').mockRejectedValue(new DeviceError('photoAccessDenied'));
  launchApp();
  await pressControl(/^PDF Tools/, IS_IOS ? 'button' : 'tab');
  await pressControl('Images to PDF');

  await pressControl('Choose photos');

  expect(await screen.findByText(/Allow access in your phone's Settings/)).toBeOnTheScreen();
});
