import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHiddenTabBar } from '../../hooks/tabBarVisibility';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { IconButton } from '../controls/IconButton';
import { ScreenLayout } from './ScreenLayout';
import { Touchable } from '../controls/Touchable';

export interface SelectionAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Every action is also disabled while nothing is selected. */
  isDisabled?: boolean;
  onPress(): void;
}

interface SelectableScreenLayoutProps {
  title: string;
  /** The header's buttons outside selection mode. */
  actions?: ReactNode;
  selection: MultiSelection;
  selectionActions: SelectionAction[];
  onSelectAll(): void;
  children: ReactNode;
}

// The labels share one row.
const MAX_LABEL_SCALE = 1.3;

function SelectionActionButton({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: SelectionAction): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.action}>
      <Icon icon={icon} size={22} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A tab screen whose header and tab bar give way to the selection's controls in selection mode. */
export function SelectableScreenLayout({
  title,
  actions,
  selection,
  selectionActions,
  onSelectAll,
  children,
}: SelectableScreenLayoutProps): ReactNode {
  const { t } = useTranslation();
  useHiddenTabBar(selection.isActive);

  if (!selection.isActive) {
    return (
      <ScreenLayout kind="tab" title={title} actions={actions}>
        {children}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      kind="stack"
      title={t('common.selectedCount', { count: selection.ids.size })}
      leadingAction={
        <IconButton icon={X} label={t('common.cancelSelection')} onPress={selection.endSelection} />
      }
      actions={<IconButton icon={ListChecks} label={t('common.selectAll')} onPress={onSelectAll} />}
      footer={
        <View style={styles.bar}>
          {selectionActions.map((action) => (
            <SelectionActionButton
              key={action.label}
              {...action}
              isDisabled={action.isDisabled || selection.ids.size === 0}
            />
          ))}
        </View>
      }
    >
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 8 },
  label: { textAlign: 'center' },
});
