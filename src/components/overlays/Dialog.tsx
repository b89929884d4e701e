import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../display/AppText';
import { ModalLayer, type DismissalProps } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

interface DialogProps extends DismissalProps {
  title: string;
  message?: string;
  buttons: ReactNode;
  children?: ReactNode;
}

/** A modal dialog. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  buttons,
  children,
  ...dismissalProps
}: DialogProps): ReactNode {
  return (
    <ModalLayer label={title} position="center" {...dismissalProps} panelStyle={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ModalTitle variant="header">{title}</ModalTitle>
        {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
        {children}
        <View style={styles.buttons}>{buttons}</View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 400, borderRadius: 16 },
  content: { gap: 12, padding: 20 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 8,
  },
});
