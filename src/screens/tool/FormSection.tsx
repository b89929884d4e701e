import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';

interface FormSectionProps {
  heading: string;
  children: ReactNode;
}

export function FormSection({ heading, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="listHeading" color="secondaryText" role="heading">
        {heading}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
