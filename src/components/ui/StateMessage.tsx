import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook, radii, spacing } from '../../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_WIDTH = 348;
const TILE_SIZE = 72;

export interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  text: string;
  action?: Action;
  secondaryAction?: Action;
  /** Omits the scroll view, for a message inside a list or a sheet. */
  isInline?: boolean;
}

/** An empty, error or permission state: icon, title, one sentence and an action. */
export function StateMessage({
  icon,
  title,
  text,
  action,
  secondaryAction,
  isInline,
}: StateMessageProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const marginBottom = useBottomInset() + spacing.md;
  // Large text would push the action below the screen's edge.
  const isActionFixed = hasLargeText && !isInline;
  const message = (
    <View style={[styles.message, hasLargeText && styles.dense]}>
      {!hasLargeText && (
        <View style={styles.tile}>
          <Icon icon={icon} size="xl" color="primaryText" />
        </View>
      )}
      <Text
        variant="section"
        accessibilityRole="header"
        accessibilityLiveRegion="polite"
        style={styles.centeredText}
      >
        {title}
      </Text>
      <Text color="secondaryText" style={styles.centeredText}>
        {text}
      </Text>
      {action && !isActionFixed && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );

  return isInline ? (
    message
  ) : (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {message}
      </ScrollView>
      {action && isActionFixed && (
        <Button {...action} style={[styles.fixedAction, { marginBottom }]} />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  message: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  dense: { paddingVertical: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.illustrationBackground,
  },
  centeredText: { textAlign: 'center' },
  fixedAction: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  action: { marginTop: spacing.md },
}));
