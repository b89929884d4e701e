import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from '../controls/Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: { label: string; onPress(): void };
  /** Secondary actions, below `action`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Icon icon={icon} size={64} color="secondaryText" strokeWidth={1.1} />
      <AppText variant="emptyTitle" role="heading" style={[styles.text, styles.spaced]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {hint}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.spaced} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  spaced: { marginTop: 12 },
});
