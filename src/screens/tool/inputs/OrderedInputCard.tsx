import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/display/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import type { InputList, ListedInput } from '../../../jobs/InputList';
import { SHADOWS } from '../../../theme/palette';
import { usePalette } from '../../../theme/PaletteProvider';
import {
  EnterPasswordButton,
  InputDetails,
  InputName,
  InputThumbnail,
  RemoveInputButton,
} from './inputCardParts';

interface OrderedInputCardProps {
  input: ListedInput;
  list: InputList;
  index: number;
  isLast: boolean;
  isInView: boolean;
  isDragged: boolean;
  onDragStart(): void;
}

const DRAG_DELAY_MS = 200;

export function OrderedInputCard({
  input,
  list,
  index,
  isLast,
  isInView,
  isDragged,
  onDragStart,
}: OrderedInputCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  function renderImage(maxEdgePixels: number, signal: AbortSignal): Promise<{ uri: string }> {
    return input.images.renderCover(maxEdgePixels, signal);
  }

  return (
    // Not a control for assistive technology, which uses the two arrow buttons.
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={onDragStart}
      style={styles.cell}
    >
      <Card
        role="group"
        aria-label={input.name}
        style={[styles.card, isDragged && [styles.dragged, { borderColor: palette.accent }]]}
      >
        <Icon icon={GripVertical} size={18} color="secondaryText" />
        <InputThumbnail input={input} renderImage={isInView ? renderImage : undefined} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <View style={styles.fill}>
              <InputName input={input} />
            </View>
            <RemoveInputButton input={input} list={list} />
          </View>
          <View style={styles.line}>
            <View style={styles.fill}>
              <InputDetails input={input} />
              <EnterPasswordButton input={input} list={list} />
            </View>
            <IconButton
              icon={ArrowUp}
              size={20}
              label={t('tools.inputs.moveUp')}
              disabled={index === 0}
              onPress={() => list.moveInput(index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              size={20}
              label={t('tools.inputs.moveDown')}
              disabled={isLast}
              onPress={() => list.moveInput(index, index + 1)}
            />
          </View>
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { paddingTop: 8 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 0,
  },
  dragged: { boxShadow: SHADOWS.floating },
  fill: { flex: 1 },
  lines: { flex: 1, paddingTop: 6 },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
});
