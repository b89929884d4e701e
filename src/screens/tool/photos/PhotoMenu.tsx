import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../../components/overlays/MenuSheet';
import type { InputListProps } from '../inputs/useInputList';
import { useInputRemoval } from '../inputs/useInputRemoval';

interface PhotoMenuProps extends Pick<InputListProps, 'inputList'> {
  inputId: string;
  onClose(): void;
}

export function PhotoMenu({
  inputList: { list, inputs },
  inputId,
  onClose,
}: PhotoMenuProps): ReactNode {
  const { t } = useTranslation();
  const removeInput = useInputRemoval(list);
  const index = inputs.findIndex(({ id }) => id === inputId);
  const input = inputs[index];
  if (!input) return null;

  const moves = [
    { icon: ArrowLeftToLine, label: t('tools.reorder.moveToStart'), toIndex: 0 },
    { icon: ArrowLeft, label: t('tools.reorder.moveEarlier'), toIndex: index - 1 },
    { icon: ArrowRight, label: t('tools.reorder.moveLater'), toIndex: index + 1 },
    { icon: ArrowRightToLine, label: t('tools.reorder.moveToEnd'), toIndex: inputs.length - 1 },
  ];
  const items = [
    ...moves
      .filter(({ toIndex }) => toIndex !== index && inputs[toIndex])
      .map(({ toIndex, ...item }) => ({ ...item, onPress: () => list.moveInput(index, toIndex) })),
    {
      icon: X,
      label: t('tools.photos.remove'),
      isDestructive: true,
      onPress: () => removeInput(input),
    },
  ];
  return <MenuSheet title={input.name} items={items} onClose={onClose} />;
}
