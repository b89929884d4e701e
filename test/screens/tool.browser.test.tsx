import '../support/native/installNativeModules';

import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { phoneFileSystem } from '../../src/phone/phoneFileSystem';
import { phonePickers } from '../../src/phone/phonePickers';
import { DeviceError } from '../../src/utils/DeviceError';
import { launchApp, openToolWithFiles, pressControl } from '../phone/phoneApp';
import { buildPdf } from '../support/buildPdf';
import { IS_IOS } from '../support/native/fakePhone';

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.setTimeout(180_000);

test('a denied photo picker shows a toast that says how to allow access', async () => {
  jest.spyOn(phonePickers, 'pickPhotos').mockRejectedValue(new DeviceError('photoAccessDenied'));
  launchApp();
  await pressControl(/^PDF Tools/, IS_IOS ? 'button' : 'tab');
  await pressControl('Images to PDF');

  await pressControl('Choose photos');

  expect(await screen.findByText(/Allow access in your phone's Settings/)).toBeOnTheScreen();
});

describe('while a job runs', () => {
  let resumeJob: () => void;

  beforeEach(async () => {
    launchApp();
    await openToolWithFiles('PDFs to ZIP', { 'A.pdf': await buildPdf() });
    const resumption = new Promise<void>((resolve) => (resumeJob = resolve));
    jest.spyOn(phoneFileSystem, 'createWriter').mockImplementationOnce(async (uri) => {
      await resumption;
      return phoneFileSystem.createWriter(uri);
    });
    await pressControl('Create ZIP');
    await screen.findByRole('progressbar', { name: 'Progress' });
  });

  afterEach(() => resumeJob());

  test('the question about leaving closes when the job finishes', async () => {
    await pressControl('Back');
    await screen.findByText('Stop and leave');

    resumeJob();

    await waitFor(() => expect(screen.queryByText('Stop and leave')).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: 'Go to Files' })).toBeOnTheScreen();
  });

  test('the screen stays on until it finishes', async () => {
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

    resumeJob();

    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
  });
});
