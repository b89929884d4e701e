import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { LabeledIconButton } from '../../../components/controls/LabeledIconButton';
import { AppText } from '../../../components/display/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MARK_INKS } from '../../../pdf/fill/markInks';
import { barStyles } from './barStyles';
import type { FillEditor, FillEditorState } from './FillEditor';
import type { ItemTemplate } from './placedItems';

interface ItemToolbarProps {
  editor: FillEditor;
  state: FillEditorState;
  onSign(): void;
  onShowList(): void;
}

const TOOL_ICONS = {
  text: Type,
  date: CalendarDays,
  tick: Check,
  cross: X,
  signature: SignatureIcon,
};
type ItemTool = keyof typeof TOOL_ICONS;
const ITEM_TOOLS = Object.keys(TOOL_ICONS) as ItemTool[];
const DATE_OPTIONS = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;

function getActiveTool(template: ItemTemplate | undefined): ItemTool | undefined {
  return template?.kind === 'text' && template.text ? 'date' : template?.kind;
}

/** What can be added to the page, under a line that says what a tap will do. */
export function ItemToolbar({ editor, state, onSign, onShowList }: ItemToolbarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { fields } = editor.document;
  const activeTool = getActiveTool(state.template);
  const hasPageFields = fields.some(({ widgets }) =>
    widgets.some(({ pageIndex }) => pageIndex === state.pageIndex),
  );
  const idleHint = t(hasPageFields ? 'tools.fillSign.fieldHint' : 'tools.fillSign.pageHint');
  const placementHint = activeTool && t('tools.fillSign.placementHint');
  useAnnouncement(placementHint);

  function chooseTool(tool: ItemTool): void {
    if (tool === activeTool) editor.clearSelection();
    else if (tool === 'signature') onSign();
    else if (tool === 'tick' || tool === 'cross')
      editor.chooseTemplate({ kind: tool, ink: MARK_INKS[tool] });
    else {
      const text =
        tool === 'date' ? new Date().toLocaleDateString(i18n.language, DATE_OPTIONS) : '';
      editor.chooseTemplate({ kind: 'text', text });
    }
  }

  return (
    <View style={barStyles.bar}>
      <View style={[barStyles.half, barStyles.row]}>
        <AppText
          variant={activeTool ? 'label' : 'help'}
          color={activeTool ? 'accent' : 'secondaryText'}
          style={barStyles.text}
        >
          {placementHint ?? idleHint}
        </AppText>
        {fields.length > 0 && (
          <Button
            variant="text"
            icon={ListChecks}
            label={t('tools.fillSign.showList')}
            onPress={onShowList}
          />
        )}
      </View>
      <View style={[barStyles.half, barStyles.row]}>
        {ITEM_TOOLS.map((tool) => (
          <LabeledIconButton
            key={tool}
            icon={TOOL_ICONS[tool]}
            label={t(`tools.fillSign.items.${tool}`)}
            aria-label={t(`tools.fillSign.add.${tool}`)}
            isSelected={tool === activeTool}
            onPress={() => chooseTool(tool)}
          />
        ))}
      </View>
    </View>
  );
}
