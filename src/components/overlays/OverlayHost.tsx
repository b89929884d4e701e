import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { requireValue } from '../../utils/requireValue';

interface OverlayRegistry {
  setOverlay(id: string, content: ReactNode): void;
  removeOverlay(id: string): void;
}

const OverlayRegistryContext = createContext<OverlayRegistry | undefined>(undefined);

/**
 * Draws sheets and dialogs above `children`. React Native's Modal is not used, because iOS drops a
 * dialog, picker or share sheet that is presented while a Modal is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (id, content) => setOverlays((current) => new Map(current).set(id, content)),
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );

  return (
    <OverlayRegistryContext value={registry}>
      {/* A collapsable view would be re-created natively whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayRegistryContext>
  );
}

/**
 * Renders `children` in the `OverlayHost`. They see the host's contexts, not the screen's, and get
 * new props one commit late. A text field among them must therefore take `defaultValue`: with a
 * late `value`, TextInput would reset the native text, and the caret, at each keystroke.
 */
export function OverlayPortal({ children }: { children: ReactNode }): ReactNode {
  const registry = requireValue(use(OverlayRegistryContext), 'OverlayRegistryContext');
  const id = useId();
  useLayoutEffect(() => registry.setOverlay(id, children), [registry, id, children]);
  useLayoutEffect(() => () => registry.removeOverlay(id), [registry, id]);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
