import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Share from 'lucide-react-native/icons/share';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton, MapBackButton, MapSheet } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { MapViewProps } from '../../../services';
import { sizes, spacing } from '../../../theme';

const HANDLE_HEIGHT = 22;
const ESTIMATED_HEADER_HEIGHT = 62;
const MAX_COLLAPSED_FRACTION = 0.55;
const BUTTON_AREA_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface JourneyMapLayoutProps extends PropsWithChildren {
  renderMap: (padding: MapViewProps['padding']) => ReactNode;
  /** Stays visible when the sheet is collapsed, above `bottomBanner`. */
  header: ReactNode;
  bottomBanner: ReactNode;
  /** The part of the screen that the sheet covers at first; more than MAX_COLLAPSED_FRACTION. */
  sheetFraction: number;
  onBack: () => void;
  onShare: () => void;
}

/** A map with its buttons, under a sheet that scrolls `children`. */
export function JourneyMapLayout({
  renderMap,
  header,
  bottomBanner,
  sheetFraction,
  onBack,
  onShare,
  children,
}: JourneyMapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const bottomInset = Math.max(insets.bottom, bannerHeight);
  const collapsedHeight = Math.round(
    Math.min(
      HANDLE_HEIGHT + headerHeight + bottomInset,
      height * MAX_COLLAPSED_FRACTION,
    ),
  );
  const initialHeight = Math.round(height * sheetFraction);
  const measuredHeader = (
    <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
      {header}
    </View>
  );

  return (
    <View
      style={styles.screen}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {renderMap({
        top: insets.top + spacing.lg,
        bottom: (isCollapsed ? collapsedHeight : initialHeight) + spacing.xs,
      })}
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
          {/* With large text, a fixed header would fill most of the sheet. */}
          {!hasLargeText && measuredHeader}
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
          >
            {hasLargeText && measuredHeader}
            {children}
          </BottomSheetScrollView>
        </MapSheet>
      )}
      <View
        style={styles.bottomBanner}
        onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
      >
        {bottomBanner}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  shareButton: { position: 'absolute', right: spacing.lg },
  bottomBanner: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
