import Share from 'lucide-react-native/icons/share';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton, MapBackButton, MapSheet } from '../../../components/ui';
import type { Journey } from '../../../domain/types';
import { sizes, spacing } from '../../../theme';
import { JourneyMap } from './JourneyMap';

/** The height of the handle and the summary. */
const COLLAPSED_SHEET_HEIGHT = 84;
const INITIAL_SHEET_FRACTION = 0.68;
const BUTTON_AREA_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface JourneyMapLayoutProps extends PropsWithChildren {
  journey: Journey;
  onBack: () => void;
  onShare: () => void;
}

/** The route map with its buttons, under a sheet that holds `children`. */
export function JourneyMapLayout({
  journey,
  onBack,
  onShare,
  children,
}: JourneyMapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapsedHeight = COLLAPSED_SHEET_HEIGHT + insets.bottom;
  const initialHeight = Math.round(height * INITIAL_SHEET_FRACTION);

  return (
    <View
      style={styles.screen}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <JourneyMap
        journeyId={journey.id}
        legs={journey.legs}
        topPadding={insets.top + spacing.lg}
        bottomPadding={isCollapsed ? collapsedHeight : initialHeight}
      />
      <MapBackButton onPress={onBack} />
      <IconButton
        icon={Share}
        isFloating
        accessibilityLabel={t('journeyDetail.share')}
        onPress={onShare}
        style={[styles.shareButton, { top: insets.top + spacing.sm }]}
      />
      {/* At height 0 all snap points coincide, and the sheet would stay collapsed. */}
      {height > 0 && (
        <MapSheet
          snapPoints={[collapsedHeight, initialHeight, '100%']}
          topInset={insets.top + BUTTON_AREA_HEIGHT}
          onChange={snapIndex => setIsCollapsed(snapIndex === 0)}
        >
          {children}
        </MapSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  shareButton: { position: 'absolute', right: spacing.lg },
});
