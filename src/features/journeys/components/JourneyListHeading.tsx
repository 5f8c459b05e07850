import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { joinSpokenParts } from '../../../i18n/formatText';
import { createStylesHook, spacing } from '../../../theme';
import { CardRow } from './CardRow';

export interface JourneyListHeadingProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
}

/** A grey band between the rows of a list of journeys. */
export function JourneyListHeading({
  icon,
  title,
  detail,
}: JourneyListHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={joinSpokenParts([title, detail])}
      style={styles.heading}
    >
      <Icon icon={icon} />
      <View style={styles.texts}>
        <CardRow>
          <Text variant="label">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" weight="semiBold" color="secondaryText">
              {detail}
            </Text>
          )}
        </CardRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.screenBackground,
  },
  texts: { flex: 1 },
}));
