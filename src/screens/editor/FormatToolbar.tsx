import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Minus from 'lucide-react-native/icons/minus';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignJustify from 'lucide-react-native/icons/text-align-justify';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Underline from 'lucide-react-native/icons/underline';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ALIGNMENTS, TEXT_SIZES, type Alignment } from '../../notes/noteTree';
import {
  TOGGLE_MARKS,
  type ActiveFormat,
  type FormatCommand,
} from '../../webview/editor/model/formatCommands';
import type { EditorConnection } from '../../webview/editor/EditorConnection';
import { ToolbarButton } from './ToolbarButton';
import { ToolbarRow } from './ToolbarRow';

interface FormatToolbarProps {
  connection: EditorConnection;
  /** Undefined until the WebView has loaded. */
  format: ActiveFormat | undefined;
}

type OptionGroup = 'size' | 'alignment';

const TOGGLE_ICONS = {
  bold: Bold,
  italic: Italic,
  underline: Underline,
  bullet: List,
  numbered: ListOrdered,
};
const ALIGNMENT_ICONS: Record<Alignment, LucideIcon> = {
  left: TextAlignStart,
  center: TextAlignCenter,
  right: TextAlignEnd,
  justify: TextAlignJustify,
};
const LIST_TYPES = ['bullet', 'numbered'] as const;

/** Options open in a second row and not in a sheet, which would close the keyboard. */
export const FormatToolbar = memo(function FormatToolbar({
  connection,
  format,
}: FormatToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [openGroup, setOpenGroup] = useState<OptionGroup | null>(null);

  function applyCommand(command: FormatCommand): void {
    setOpenGroup(null);
    connection.applyFormat(command);
  }

  function renderToggle(
    name: keyof typeof TOGGLE_ICONS,
    isActive: boolean,
    command: FormatCommand,
  ): ReactNode {
    return (
      <ToolbarButton
        key={name}
        icon={TOGGLE_ICONS[name]}
        label={t(`editor.toolbar.${name}`)}
        isActive={isActive}
        accessibilityState={{ selected: isActive }}
        aria-pressed={isActive}
        onPress={() => applyCommand(command)}
      />
    );
  }

  function renderGroupButton(group: OptionGroup, icon: LucideIcon, isSet: boolean): ReactNode {
    const isOpen = openGroup === group;
    return (
      <ToolbarButton
        icon={icon}
        label={t(`editor.toolbar.${group}`)}
        isActive={isOpen || isSet}
        aria-expanded={isOpen}
        onPress={() => setOpenGroup(isOpen ? null : group)}
      />
    );
  }

  const activeAlignment = format?.alignment ?? 'left';
  return (
    <>
      {openGroup === 'size' && (
        <ToolbarRow role="radiogroup" label={t('editor.toolbar.size')}>
          {TEXT_SIZES.map((size) => (
            <ToolbarButton
              key={size}
              role="radio"
              label={t(`editor.sizes.${size}`)}
              isActive={format?.size === size}
              aria-checked={format?.size === size}
              onPress={() => applyCommand({ name: 'setSize', size })}
            />
          ))}
        </ToolbarRow>
      )}
      {openGroup === 'alignment' && (
        <ToolbarRow role="radiogroup" label={t('editor.toolbar.alignment')}>
          {ALIGNMENTS.map((alignment) => (
            <ToolbarButton
              key={alignment}
              role="radio"
              icon={ALIGNMENT_ICONS[alignment]}
              label={t(`editor.alignments.${alignment}`)}
              isActive={activeAlignment === alignment}
              aria-checked={activeAlignment === alignment}
              onPress={() => applyCommand({ name: 'setAlignment', alignment })}
            />
          ))}
        </ToolbarRow>
      )}
      <ToolbarRow role="toolbar" label={t('editor.toolbar.label')}>
        {TOGGLE_MARKS.map((mark) =>
          renderToggle(mark, format?.[mark] ?? false, { name: 'toggleMark', mark }),
        )}
        {renderGroupButton('size', ALargeSmall, (format?.size ?? 'normal') !== 'normal')}
        {renderGroupButton(
          'alignment',
          ALIGNMENT_ICONS[activeAlignment],
          activeAlignment !== 'left',
        )}
        {LIST_TYPES.map((listType) =>
          renderToggle(listType, format?.listType === listType, { name: 'toggleList', listType }),
        )}
        <ToolbarButton
          icon={Minus}
          label={t('editor.toolbar.divider')}
          onPress={() => applyCommand({ name: 'insertDivider' })}
        />
      </ToolbarRow>
    </>
  );
});
