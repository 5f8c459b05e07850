import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../theme';

/** With less space for each, the buttons stack. */
const MIN_BUTTON_WIDTH = 166;

export interface JourneyActionHandlers {
  onPlanFromHere: () => void;
  onShareArrival: () => void;
  onPlanReturn: () => void;
  onRemove: () => void;
}

interface JourneyActionsProps extends JourneyActionHandlers {
  isSaved: boolean;
  isGuided: boolean;
  isBlocked: boolean;
}

export function JourneyActions({
  isSaved,
  isGuided,
  isBlocked,
  onPlanFromHere,
  onShareArrival,
  onPlanReturn,
  onRemove,
}: JourneyActionsProps): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const actions = [
    isGuided && {
      icon: RefreshCw,
      label: t('journeyDetail.planFromHere'),
      onPress: onPlanFromHere,
    },
    isGuided &&
      !isBlocked && {
        icon: Share,
        label: t('journeyDetail.shareArrival'),
        onPress: onShareArrival,
      },
    {
      icon: Undo2,
      label: t('journeyDetail.planReturn'),
      onPress: onPlanReturn,
    },
  ].filter(action => action !== false);

  return (
    <>
      <View style={styles.row}>
        {actions.map(action => (
          <Button
            key={action.label}
            {...action}
            variant="secondary"
            style={[styles.button, { flexBasis }]}
          />
        ))}
      </View>
      {isSaved && (
        <Button
          variant="text"
          label={t('journeyDetail.remove')}
          onPress={onRemove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
