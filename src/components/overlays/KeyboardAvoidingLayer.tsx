import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';

type LayerProps = Pick<ViewProps, 'style' | 'children'>;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * KeyboardAvoidingView knows only of the events since it mounted, and Android sends none when the
 * focus moves to another field under an open keyboard.
 */
function AndroidLayer({ style, children }: LayerProps): ReactNode {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.metrics()?.screenY);
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom: Math.max(0, height - (keyboardTop ?? height)) }]}
    >
      {children}
    </View>
  );
}

/** A full-window view whose content stays above the keyboard, even one that is already open. */
export function KeyboardAvoidingLayer(props: LayerProps): ReactNode {
  if (Platform.OS === 'android') return <AndroidLayer {...props} />;
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
