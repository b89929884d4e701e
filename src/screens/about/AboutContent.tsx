import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { SettingsRow } from '../settings/SettingsRow';
import licenseNotices from './generated/licenseNotices';
import { LicenseRow } from './LicenseRow';
import { PrivacyStatement } from './PrivacyStatement';

function AboutHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
        <AppText variant="emptyTitle">Deckle</AppText>
        <AppText color="secondaryText">{t('about.version', { version })}</AppText>
      </View>
      <PrivacyStatement />
      <Card style={styles.errorLog}>
        <SettingsRow
          icon={ScrollText}
          label={t('errorLog.title')}
          help={t('errorLog.help')}
          onPress={() => navigation.navigate('ErrorLog')}
        />
      </Card>
      <AppText variant="sectionTitle" role="heading">
        {t('about.licenses')}
      </AppText>
    </View>
  );
}

export function AboutContent(): ReactNode {
  return (
    <FlatList
      data={licenseNotices}
      renderItem={({ item }) => <LicenseRow {...item} />}
      ListHeaderComponent={AboutHeader}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: GUTTER, paddingTop: 8 },
  header: { gap: 24, paddingBottom: 12 },
  errorLog: { paddingHorizontal: 16 },
  identity: { alignItems: 'center' },
  icon: { width: 72, height: 72, marginBottom: 12, borderRadius: 16 },
});
