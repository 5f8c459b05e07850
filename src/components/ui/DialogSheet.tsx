import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { createStylesHook, spacing } from '../../theme';
import { useSheetModality } from './DialogSheetProvider';
import { IconButton } from './IconButton';
import { COMMON_SHEET_PROPS, SheetHandle } from './SheetSurface';
import { Text } from './Text';

interface DialogSheetProps extends PropsWithChildren {
  /** A heading, or an element that replaces it. */
  title: string | ReactElement;
  /** Stays below the title while `children` scroll. */
  fixedContent?: ReactElement | false;
  onClose: () => void;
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
  onClose,
  children,
}: DialogSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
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
      // A content drag would compete with time wheels and horizontal lists.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.fixedHeader}>
          <View style={styles.header}>
            {typeof title === 'string' ? (
              <Text
                variant="headline"
                accessibilityRole="header"
                style={styles.title}
              >
                {title}
              </Text>
            ) : (
              title
            )}
            <IconButton
              icon={X}
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          {fixedContent && (
            <View style={styles.fixedContent}>{fixedContent}</View>
          )}
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
  fixedHeader: { backgroundColor: colors.cardBackground },
  fixedContent: { paddingVertical: spacing.xs },
  title: { flex: 1 },
}));
