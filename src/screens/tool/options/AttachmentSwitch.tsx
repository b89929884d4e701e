import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../../components/controls/SwitchRow';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import type { ListedInput } from '../../../jobs/InputList';
import type { AttachmentOptions } from '../../../pdf/attachments/optionalAttachments';
import { useInputQuery } from '../useInputQuery';

interface AttachmentSwitchProps {
  /** Which attachments the tool leaves out: those of no page, or those that it cannot clean. */
  kind?: 'unpaged' | 'uncleanable';
  input: ListedInput;
  options: AttachmentOptions;
  onChange(changes: AttachmentOptions): void;
}

const MAX_LISTED_COUNT = 8;

/** Lists the attachments that a tool leaves out, and offers to keep them. Hidden if there are none. */
export function AttachmentSwitch({
  kind = 'unpaged',
  input,
  options: { keepsAttachments = false },
  onChange,
}: AttachmentSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { data: names = [] } = useInputQuery(input, [kind], (openedInput, runOperation) => {
    if (kind === 'uncleanable') return runOperation('listUncleanableAttachments', openedInput);
    return input.hasAttachments ? runOperation('listUnpagedAttachments', openedInput) : [];
  });
  if (names.length === 0) return null;

  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('tools.attachments.keep', { count: names.length })}
        help={t(`tools.attachments.${kind}`)}
        value={keepsAttachments}
        onChange={(value) => onChange({ keepsAttachments: value })}
      />
      {names.slice(0, MAX_LISTED_COUNT).map((name, index) => (
        <View key={index} style={styles.row}>
          <Icon icon={Paperclip} size={16} color="secondaryText" />
          <AppText
            numberOfLines={1}
            ellipsizeMode="middle"
            color={keepsAttachments ? 'text' : 'secondaryText'}
            style={[styles.name, !keepsAttachments && styles.removedName]}
          >
            {name || t('tools.attachments.unnamed')}
          </AppText>
        </View>
      ))}
      {names.length > MAX_LISTED_COUNT && (
        <AppText variant="help" color="secondaryText">
          {t('tools.attachments.more', { number: names.length - MAX_LISTED_COUNT })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  removedName: { textDecorationLine: 'line-through' },
});
