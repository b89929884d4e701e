import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { IconTile } from '../../components/display/IconTile';
import { Touchable } from '../../components/controls/Touchable';
import type { ToolId } from '../../records/records';

interface ToolTileProps {
  id: ToolId | 'view';
  icon: LucideIcon;
  width: number;
  disabled?: boolean;
  onPress(): void;
}

export function ToolTile({ id, icon, width, disabled, onPress }: ToolTileProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`tools.names.${id}`);
  const summary = t(`tools.summaries.${id}`);

  return (
    <Touchable
      aria-label={name}
      accessibilityHint={summary}
      disabled={disabled}
      onPress={onPress}
      style={{ width }}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <AppText variant="button" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="help" color="secondaryText">
          {summary}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2 },
  name: { marginTop: 8 },
});
