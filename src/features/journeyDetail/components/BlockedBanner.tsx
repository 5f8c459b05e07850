import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '../../../components/ui';
import {
  findConfirmableTransfer,
  isJourneyExpired,
} from '../../../domain/guidance/guidance';
import type { JourneyStatus } from '../../../domain/journeys/journeyStatus';
import type { Journey } from '../../../domain/types';
import { describeBlockingStatus } from '../../../i18n/describeGuidance';
import { createStylesHook, radii, spacing } from '../../../theme';

interface BlockedBannerProps {
  journey: Journey;
  status: JourneyStatus;
  now: number;
  onOpenAlternatives: () => void;
  onConfirmTransfer: (legIndex: number) => void;
}

/** Why the journey cannot be completed, with the ways to go on. */
export function BlockedBanner({
  journey,
  status,
  now,
  onOpenAlternatives,
  onConfirmTransfer,
}: BlockedBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, caption } = describeBlockingStatus(status);
  const transfer = findConfirmableTransfer(journey, now);

  return (
    <View style={styles.banner}>
      <View accessible accessibilityRole="header" style={styles.message}>
        <Icon icon={TriangleAlert} size="lg" color="danger" />
        <View style={styles.texts}>
          <Text variant="rowTitle" weight="bold" color="danger">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
      </View>
      {!isJourneyExpired(journey, now) && (
        <Button
          isCompact
          label={t('journeyDetail.alternatives.open')}
          onPress={onOpenAlternatives}
        />
      )}
      {transfer && (
        <Button
          variant="text"
          label={t('journeyDetail.confirmTransfer')}
          onPress={() => onConfirmTransfer(transfer.legIndex)}
          style={styles.confirmButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dangerBackground,
  },
  message: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  confirmButton: { backgroundColor: colors.cardBackground },
}));
