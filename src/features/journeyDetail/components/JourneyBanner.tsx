import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, type Action } from '../../../components/ui';
import { radii, SEVERITY_COLORS, spacing, useTheme } from '../../../theme';

const ICONS = { primary: Navigation, danger: TriangleAlert };

interface JourneyBannerProps {
  severity: keyof typeof ICONS;
  title: string;
  caption: string;
  action?: Action;
}

/** The next step, or the reason why the journey cannot be completed. */
export function JourneyBanner({
  severity,
  title,
  caption,
  action,
}: JourneyBannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View accessible style={styles.message}>
        <Icon icon={ICONS[severity]} size="lg" color={foreground} />
        <View style={styles.texts}>
          <Text variant="rowTitle" weight="bold" color={foreground}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
      </View>
      {action && <Button {...action} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
