import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/layout/Card';
import type { InputList, ListedInput } from '../../../jobs/InputList';
import { InputDetails, InputName, InputThumbnail, RemoveInputButton } from './inputCardParts';

interface SingleInputCardProps {
  input: ListedInput;
  list: InputList;
}

export function SingleInputCard({ input, list }: SingleInputCardProps): ReactNode {
  return (
    <Card role="group" aria-label={input.name} style={styles.card}>
      <InputThumbnail
        input={input}
        kind="pdf"
        renderImage={(maxEdgePixels, signal) => input.images.renderPage(0, maxEdgePixels, signal)}
      />
      <View style={styles.text}>
        <InputName input={input} />
        <InputDetails input={input} kind="pdf" />
      </View>
      <RemoveInputButton input={input} list={list} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 4 },
  text: { flex: 1, gap: 2, marginLeft: 12 },
});
