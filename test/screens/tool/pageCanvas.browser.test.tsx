import '../../support/native/installNativeModules';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MOVE_STEP } from '../../../src/components/pageCanvas/accessibleActions';
import { RESIZE_STEP } from '../../../src/components/pageCanvas/boxGeometry';
import { PageCanvas } from '../../../src/components/pageCanvas/PageCanvas';
import { launchApp, openToolWithFiles, pressControl } from '../../phone/phoneApp';
import { buildPdf } from '../../support/buildPdf';

jest.setTimeout(180_000);

async function performAction(role: string, name: string, actionName: string): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

const getCanvas = () => screen.UNSAFE_getByType(PageCanvas);

beforeEach(async () => {
  launchApp();
  await openToolWithFiles('Fill & Sign', { 'A.pdf': await buildPdf({ pageCount: 2 }) });
  await screen.findByRole('button', { name: 'Next page' });
  fireEvent(getCanvas().children[0], 'layout', {
    nativeEvent: { layout: { width: 390, height: 680 } },
  });
});

test('a screen reader places, moves and enlarges a cross', async () => {
  await pressControl('Add a cross');
  await performAction('img', 'Page 1', 'activate');
  const { rect } = getCanvas().props.boxes[0];

  await performAction('button', 'Cross', 'moveDown');
  await performAction('button', 'Cross', 'larger');

  expect(getCanvas().props.boxes[0].rect).toMatchObject({
    x: rect.x,
    y: expect.closeTo(rect.y + MOVE_STEP, 5),
    width: expect.closeTo(rect.width * RESIZE_STEP, 5),
  });
});

test('a screen reader hears the page that it has turned to', async () => {
  await pressControl('Next page');

  expect(await screen.findByRole('img', { name: 'Page 2' })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Page 2 of 2');
});
