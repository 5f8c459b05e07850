import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../theme';

/** With less space for each, the two buttons stack. */
const MIN_BUTTON_WIDTH = 160;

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
  const buttonStyle = [styles.button, { flexBasis }];
  return (
    <>
      {isGuided && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('journeyDetail.planFromHere')}
            onPress={onPlanFromHere}
            style={buttonStyle}
          />
          {!isBlocked && (
            <Button
              variant="secondary"
              icon={Share}
              label={t('journeyDetail.shareArrival')}
              onPress={onShareArrival}
              style={buttonStyle}
            />
          )}
        </View>
      )}
      <Button
        variant={isGuided ? 'text' : 'secondary'}
        icon={Undo2}
        label={t('journeyDetail.planReturn')}
        onPress={onPlanReturn}
      />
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
