import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform, TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../../src/components/controls/TextField';
import { KeyboardAvoidingLayer } from '../../src/components/overlays/KeyboardAvoidingLayer';
import { LocaleProvider } from '../../src/i18n/LocaleProvider';
import { PaletteProvider } from '../../src/theme/PaletteProvider';

function renderGermanField(props: Partial<TextFieldProps>) {
  render(
    <PaletteProvider theme="light">
      <LocaleProvider language="de" deviceTags={[]}>
        <TextField label="Seite" {...props} />
      </LocaleProvider>
    </PaletteProvider>,
  );
  return screen.UNSAFE_getByType(TextInput);
}

test.each([
  [undefined, 'Fertig'],
  ['go', 'Los'],
] as const)("a number pad's button for the return key %s is translated", (returnKeyType, label) => {
  const input = renderGermanField({ keyboardType: 'number-pad', returnKeyType });

  expect(input.props.inputAccessoryViewButtonLabel).toBe(label);
});

test('an autofocused field gets the focus command, in which iOS selects the text', () => {
  const input = renderGermanField({ autoFocus: true, selectTextOnFocus: true });

  expect(input.instance.focus).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  describe('a layer that mounts under an open keyboard', () => {
    beforeEach(() => {
      // Keyboard listens only from its first use, as it does from launch in the app.
      Keyboard.isVisible();
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });
      render(<KeyboardAvoidingLayer />);
      fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 800 } } });
    });

    test('rises above it', () => {
      expect(screen.root).toHaveStyle({ paddingBottom: 300 });
    });

    test('fills the window once it closes', () => {
      act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

      expect(screen.root).toHaveStyle({ paddingBottom: 0 });
    });
  });
}
