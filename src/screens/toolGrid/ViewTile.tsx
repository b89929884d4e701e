import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { IconTile } from '../../components/display/IconTile';
import { Card } from '../../components/layout/Card';
import { useDevice } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import { MIME_TYPES } from '../../records/records';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';

/** Picks a PDF and opens it in the reader. */
export function ViewTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickers } = useDevice();
  const pick = useMutation({
    mutationFn: () => pickers.pickDocuments({ mimeTypes: [MIME_TYPES.pdf], multiple: false }),
    onSuccess: ([file]) => file && navigation.navigate('Viewer', { file, isTemporary: true }),
    onError: useShowError(),
  });

  return (
    <View style={styles.column}>
      <Touchable
        aria-label={t('tools.names.view')}
        accessibilityHint={t('tools.summaries.view')}
        disabled={pick.isPending}
        onPress={() => pick.mutate()}
      >
        <Card style={styles.card}>
          <IconTile icon={BookOpen} />
          <View style={styles.text}>
            <AppText variant="button">{t('tools.names.view')}</AppText>
            <AppText variant="help" color="secondaryText">
              {t('tools.summaries.view')}
            </AppText>
          </View>
          <Icon icon={ChevronRight} size={20} color="secondaryText" />
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
