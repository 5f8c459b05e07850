import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { createStylesHook, sizes, spacing } from '../../theme';
import { useSheetModality } from './DialogSheetProvider';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { COMMON_SHEET_PROPS, SheetHandle } from './SheetSurface';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface DialogSheetProps extends PropsWithChildren<SheetHeaderProps> {
  /** Stays below the title while `children` scroll. */
  fixedContent?: ReactElement | false;
  /** Stays at the bottom while `children` scroll; usually the main button. */
  footer?: ReactElement;
  /** For a list that a field filters: the field stays in position while the list shortens. */
  isFullHeight?: boolean;
  /** For a time wheel or a map: only the handle then drags the sheet. */
  hasOwnGestures?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('common.closeSheet')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

/**
 * A modal sheet that is open while it is mounted. Its children render in a
 * portal outside the screen, so they cannot use the screen's navigation hooks.
 */
export function DialogSheet({
  title,
  fixedContent,
  footer,
  isFullHeight,
  hasOwnGestures,
  onClose,
  children,
}: DialogSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const [headerHeight, setHeaderHeight] = useState(sizes.touchTarget);
  const paddingBottom = insets.bottom + spacing.lg;
  const [footerHeight, setFooterHeight] = useState(
    spacing.sm + sizes.button + paddingBottom,
  );
  useAndroidBackButton(onClose);
  useSheetModality();

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The closing animation of an unmounted sheet also ends in onDismiss.
    if (sheetRef.current !== null) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      {...COMMON_SHEET_PROPS}
      ref={sheetRef}
      topInset={insets.top + spacing.sm}
      backdropComponent={Backdrop}
      handleComponent={SheetHandle}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!hasOwnGestures}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
    >
      {/* The library sizes the sheet to the scroll content, so the bars lie over its padding. */}
      <View onAccessibilityEscape={onClose} style={styles.sheet}>
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[styles.bar, styles.header]}
        >
          <SheetHeader title={title} onClose={onClose} />
          {fixedContent && (
            <View style={styles.fixedContent}>{fixedContent}</View>
          )}
        </View>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {
              paddingTop: headerHeight + spacing.xs,
              paddingBottom: footer ? footerHeight : paddingBottom,
            },
          ]}
        >
          {children}
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.bar, styles.footer, { paddingBottom }]}
          >
            {footer}
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: { flex: 1 },
  bar: {
    position: 'absolute',
    right: 0,
    left: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.cardBackground,
  },
  header: { top: 0 },
  footer: { bottom: 0, paddingTop: spacing.sm },
  fixedContent: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
