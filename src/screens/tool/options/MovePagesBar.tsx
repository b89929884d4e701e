import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { PromptDialog } from '../../../components/overlays/PromptDialog';
import { parseIntegerInRange } from '../../../jobs/optionRules';
import { movePagesEarlier, movePagesLater, movePagesTo } from '../../../jobs/pageOrder';

interface MovePagesBarProps {
  order: readonly number[];
  selectedIndexes: ReadonlySet<number>;
  /** A step moves the pages by one position, and is often repeated. */
  onMove(order: number[], isStep: boolean): void;
  onClearSelection(): void;
}

export function MovePagesBar({
  order,
  selectedIndexes,
  onMove,
  onClearSelection,
}: MovePagesBarProps): ReactNode {
  const { t } = useTranslation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const moves = [
    {
      name: 'moveToStart',
      icon: ChevronFirst,
      isStep: false,
      getOrder: () => movePagesTo(order, selectedIndexes, 0),
    },
    {
      name: 'moveEarlier',
      icon: ChevronLeft,
      isStep: true,
      getOrder: () => movePagesEarlier(order, selectedIndexes),
    },
    {
      name: 'moveLater',
      icon: ChevronRight,
      isStep: true,
      getOrder: () => movePagesLater(order, selectedIndexes),
    },
    {
      name: 'moveToEnd',
      icon: ChevronLast,
      isStep: false,
      getOrder: () => movePagesTo(order, selectedIndexes, order.length),
    },
  ] as const;

  async function moveToTypedPosition(text: string): Promise<void> {
    const { value: position, error } = parseIntegerInRange(text, { min: 1, max: order.length });
    if (error) throw error;
    setIsPromptOpen(false);
    onMove(movePagesTo(order, selectedIndexes, position - 1), false);
  }

  return (
    <>
      <Button
        variant="text"
        icon={X}
        label={String(selectedIndexes.size)}
        aria-label={t('common.cancelSelection')}
        accessibilityHint={t('common.selectedCount', { count: selectedIndexes.size })}
        onPress={onClearSelection}
        style={styles.count}
      />
      {moves.map(({ name, icon, isStep, getOrder }) => (
        <IconButton
          key={name}
          icon={icon}
          isRepeatable={isStep}
          label={t(`tools.reorder.${name}`)}
          onPress={() => onMove(getOrder(), isStep)}
        />
      ))}
      <Button
        variant="text"
        label={t('tools.reorder.moveTo')}
        onPress={() => setIsPromptOpen(true)}
        style={styles.moveTo}
      />
      {isPromptOpen && (
        <PromptDialog
          title={t('tools.reorder.moveTitle')}
          field={{ label: t('tools.reorder.position'), keyboardType: 'number-pad' }}
          submitLabel={t('tools.reorder.move')}
          onSubmit={moveToTypedPosition}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { gap: 4, paddingHorizontal: 4 },
  moveTo: { flexShrink: 1, paddingHorizontal: 4 },
});
