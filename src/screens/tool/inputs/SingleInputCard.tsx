import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/layout/Card';
import {
  EnterPasswordButton,
  InputDetails,
  InputName,
  InputThumbnail,
  RemoveInputButton,
  type RemoveInputButtonProps,
} from './inputCardParts';

export function SingleInputCard({ input, list, hasEdits }: RemoveInputButtonProps): ReactNode {
  return (
    <Card role="group" aria-label={input.name} style={styles.card}>
      <InputThumbnail
        input={input}
        renderImage={(maxEdgePixels, signal) => input.images.renderPage(0, maxEdgePixels, signal)}
      />
      <View style={styles.text}>
        <InputName input={input} />
        <InputDetails input={input} />
        <EnterPasswordButton input={input} list={list} />
      </View>
      <RemoveInputButton input={input} list={list} hasEdits={hasEdits} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 4 },
  text: { flex: 1, gap: 2, marginLeft: 12 },
});
