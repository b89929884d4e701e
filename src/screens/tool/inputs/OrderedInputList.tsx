import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { AppText } from '../../../components/display/AppText';
import type { ListedInput } from '../../../jobs/InputList';
import { toolStyles } from '../toolStyles';
import { OrderedInputCard } from './OrderedInputCard';
import type { InputListProps } from './useInputList';

interface OrderedInputListProps extends Pick<InputListProps, 'inputList'> {
  header: ReactNode;
  footer: ReactNode;
}

// The list's pan gesture competes with scrolling, so it must not activate until a row is held.
const IDLE_ACTIVATION_DISTANCE = 10_000;
const DRAG_ACTIVATION_DISTANCE = 1;
// The library sets rest thresholds that Reanimated 4 ignores, which would delay each drop.
const DROP_ANIMATION = { energyThreshold: 1e-4 };
// A row that only scrolls past gets no thumbnail, because a photo is decoded at full size for it.
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

const MemoizedInputCard = memo(OrderedInputCard);

export function OrderedInputList({
  inputList: { list, inputs },
  header,
  footer,
}: OrderedInputListProps): ReactNode {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);
  const [viewableIds, setViewableIds] = useState<string[]>([]);

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ListedInput>) => (
      <MemoizedInputCard
        input={item}
        list={list}
        index={inputs.indexOf(item)}
        isLast={item === inputs.at(-1)}
        isInView={viewableIds.includes(item.id)}
        isDragged={isActive}
        onDragStart={drag}
      />
    ),
    [inputs, list, viewableIds],
  );

  return (
    <DraggableFlatList
      data={inputs}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        if (from !== to) list.moveInput(from, to);
      }}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        setViewableIds(viewableItems.map(({ key }) => key))
      }
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.container}
      contentContainerStyle={toolStyles.scrollContent}
      ListHeaderComponent={<View style={toolStyles.sections}>{header}</View>}
      ListFooterComponent={
        <View style={[toolStyles.sections, styles.footer]}>
          {inputs.length > 1 && (
            <AppText variant="help" color="secondaryText">
              {t('tools.inputs.reorderHint')}
            </AppText>
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingTop: 12 },
});
