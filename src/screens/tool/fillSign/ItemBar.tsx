import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/controls/TextField';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { RESIZE_STEP, scaleRect } from '../../../components/pageCanvas/boxGeometry';
import {
  INK_COLORS,
  MAX_TEXT_LENGTH,
  type InkColor,
  type PlacedItem,
} from '../../../pdf/fill/fillModel';
import { usePalette } from '../../../theme/PaletteProvider';
import { barStyles } from './barStyles';
import type { FillEditor } from './FillEditor';

interface ItemBarProps {
  editor: FillEditor;
  item: PlacedItem;
  isTyping: boolean;
}

const COLOR_NAMES = Object.keys(INK_COLORS) as InkColor[];

/** The text, colour and size of the selected item. */
export function ItemBar({ editor, item, isTyping }: ItemBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = t(`tools.fillSign.items.${item.kind}`);
  const scaleItem = (factor: number): void =>
    editor.updateItem(item, { rect: scaleRect(item.rect, factor) });

  return (
    <View style={barStyles.bar}>
      {isTyping && item.kind === 'text' ? (
        <View style={[barStyles.half, barStyles.input]}>
          <TextField
            label={name}
            isLabelHidden
            placeholder={t('tools.fillSign.textPlaceholder')}
            autoFocus
            multiline
            numberOfLines={2}
            maxLength={MAX_TEXT_LENGTH}
            help={
              item.text.length < MAX_TEXT_LENGTH
                ? undefined
                : t('tools.fillSign.tooLong', { max: MAX_TEXT_LENGTH })
            }
            value={item.text}
            onChangeText={(text) => editor.typeInItem(item, text)}
          />
        </View>
      ) : (
        <View style={[barStyles.half, barStyles.row]}>
          <AppText variant="label" numberOfLines={1} style={barStyles.text}>
            {name}
          </AppText>
          {item.kind === 'text' && (
            <IconButton
              icon={Pencil}
              size={20}
              label={t('tools.fillSign.editText')}
              onPress={() => editor.selectItem(item.id, true)}
            />
          )}
          <IconButton
            icon={Trash}
            size={20}
            color="danger"
            label={t('common.delete')}
            onPress={() => editor.deleteItem(item.id)}
          />
        </View>
      )}
      <View style={[barStyles.half, barStyles.row, styles.wrapping]}>
        <View role="radiogroup" aria-label={t('tools.fillSign.color')} style={styles.colors}>
          {COLOR_NAMES.map((color) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`tools.fillSign.colors.${color}`)}
              aria-checked={color === item.color}
              onPress={() => editor.updateItem(item, { color })}
              style={styles.centered}
            >
              <View style={[styles.ring, color === item.color && { borderColor: palette.accent }]}>
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: INK_COLORS[color], borderColor: palette.secondaryText },
                  ]}
                />
              </View>
            </Touchable>
          ))}
        </View>
        <IconButton
          icon={Minus}
          size={20}
          isRepeatable
          label={t('pageCanvas.smaller')}
          onPress={() => scaleItem(1 / RESIZE_STEP)}
        />
        <IconButton
          icon={Plus}
          size={20}
          isRepeatable
          label={t('pageCanvas.larger')}
          onPress={() => scaleItem(RESIZE_STEP)}
        />
        <Button
          variant="text"
          label={t('tools.fillSign.done')}
          onPress={() => editor.clearSelection()}
          style={styles.trailing}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  colors: { flexDirection: 'row' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: 16, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: 24, height: 24, borderRadius: 12, borderWidth: 1 },
  trailing: { marginLeft: 'auto' },
});
