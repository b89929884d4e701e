import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { getToolTone, TOOL_TILES } from '../../components/files/toolTiles';
import { InputNotices } from './inputs/InputNotices';
import { InputSourceButtons } from './inputs/InputSourceButtons';
import type { InputListProps } from './inputs/useInputList';
import { StatusHeader } from './StatusHeader';
import { toolStyles } from './toolStyles';

/** The state without inputs. */
export function ToolIntroduction({ toolId, inputList }: InputListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={toolStyles.centeredContent}>
      <StatusHeader
        icon={TOOL_TILES[toolId].icon}
        tone={getToolTone(toolId)}
        title={t(`tools.summaries.${toolId}`)}
        message={t(`tools.introductions.${toolId}`)}
      />
      <InputNotices toolId={toolId} inputList={inputList} />
      <View style={styles.buttons}>
        <InputSourceButtons toolId={toolId} inputList={inputList} />
      </View>
      <View style={styles.privacy}>
        <Icon icon={ShieldCheck} size={16} color="secondaryText" />
        <AppText variant="help" color="secondaryText" style={styles.privacyText}>
          {t('tools.staysOnPhone')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: 32,
  },
  privacyText: { flexShrink: 1 },
});
