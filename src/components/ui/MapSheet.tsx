import BottomSheet, {
  useBottomSheet,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { COMMON_SHEET_PROPS, SheetHandle } from './SheetSurface';
import { Touchable } from './Touchable';

const INITIAL_SNAP_INDEX = 1;

interface MapSheetProps extends Pick<
  BottomSheetProps,
  'children' | 'topInset' | 'onChange'
> {
  /** The collapsed, initial and expanded heights. */
  snapPoints: [number | string, number | string, number | string];
}

/** A tap does what a drag does, for travellers who use a screen reader. */
function ToggleHandle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();

  function toggleHeight(): void {
    if (Math.round(animatedIndex.get()) > INITIAL_SNAP_INDEX) {
      snapToIndex(INITIAL_SNAP_INDEX);
    } else {
      expand();
    }
  }

  return (
    <Touchable
      accessibilityLabel={t('common.expandSheet')}
      hitSlop={spacing.lg}
      onPress={toggleHeight}
    >
      <SheetHandle />
    </Touchable>
  );
}

/** A permanent, draggable sheet over a map. */
export function MapSheet(props: MapSheetProps): ReactElement {
  return (
    <BottomSheet
      {...COMMON_SHEET_PROPS}
      {...props}
      index={INITIAL_SNAP_INDEX}
      animateOnMount={false}
      enableDynamicSizing={false}
      handleComponent={ToggleHandle}
    />
  );
}
