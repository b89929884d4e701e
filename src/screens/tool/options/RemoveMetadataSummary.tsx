import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/display/Icon';
import { FormSection } from '../FormSection';
import { toolStyles } from '../toolStyles';
import { AttachmentSwitch } from './AttachmentSwitch';
import type { OptionsProps } from './optionsProps';

const ITEMS = ['properties', 'software', 'history', 'photos'] as const;

export function RemoveMetadataSummary(props: OptionsProps<'removeMetadata'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormSection heading={t('tools.removeMetadata.heading')}>
        <Card style={toolStyles.fields}>
          {ITEMS.map((item) => (
            <View key={item} style={styles.item}>
              <Icon icon={Check} size={20} color="success" />
              <AppText style={styles.text}>{t(`tools.removeMetadata.items.${item}`)}</AppText>
            </View>
          ))}
        </Card>
        <AppText variant="help" color="secondaryText">
          {t('tools.removeMetadata.help')}
        </AppText>
      </FormSection>
      <AttachmentSwitch kind="uncleanable" {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
