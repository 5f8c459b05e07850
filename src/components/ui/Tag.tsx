import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, SEVERITY_COLORS, useTheme, type Severity } from '../../theme';
import { Text } from './Text';

export interface TagProps {
  label: string;
  severity?: Severity;
}

export function Tag({ label, severity = 'neutral' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="tag" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
});
