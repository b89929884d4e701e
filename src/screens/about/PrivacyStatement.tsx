import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { IconTile } from '../../components/display/IconTile';

const TOPICS = [
  { key: 'offline', icon: WifiOff },
  { key: 'local', icon: Smartphone },
  { key: 'tracking', icon: EyeOff },
  { key: 'backup', icon: Archive },
] as const;

export function PrivacyStatement(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {TOPICS.map(({ key, icon }) => (
        <View key={key} style={styles.topic}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="cardTitle" role="heading">
              {t(`about.privacy.${key}.title`)}
            </AppText>
            <AppText color="secondaryText">{t(`about.privacy.${key}.text`)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, padding: 16 },
  topic: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
