import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const INITIAL_SNAP_INDEX = 1;
const COLLAPSED_PERCENTAGE = 22;
const INITIAL_PERCENTAGE = 70;
const EXPANDED_PERCENTAGE = 98;
/** The sheet height that shows an empty or failure message with its button. */
const MESSAGE_SHEET_HEIGHT = 340;

interface SheetLayout {
  snapPoints: [string, string, string];
  /** Stops at the initial height, because the expanded sheet leaves no map. */
  mapPadding: number;
  setSnapIndex: (index: number) => void;
  updateScreenHeight: (height: number) => void;
}

export function useSheetLayout(hasMessage: boolean): SheetLayout {
  const [screenHeight, setScreenHeight] = useState(
    useWindowDimensions().height,
  );
  const [snapIndex, setSnapIndex] = useState(INITIAL_SNAP_INDEX);

  function updateScreenHeight(height: number): void {
    setScreenHeight(height);
    if (height === 0) {
      setSnapIndex(INITIAL_SNAP_INDEX);
    }
  }

  const minPercentage = hasMessage
    ? (100 * MESSAGE_SHEET_HEIGHT) / screenHeight
    : 0;
  const initialPercentage = Math.min(
    Math.max(INITIAL_PERCENTAGE, minPercentage),
    EXPANDED_PERCENTAGE,
  );
  const percentage = [
    COLLAPSED_PERCENTAGE,
    initialPercentage,
    EXPANDED_PERCENTAGE,
  ][snapIndex];

  return {
    snapPoints: [
      `${COLLAPSED_PERCENTAGE}%`,
      `${initialPercentage}%`,
      `${EXPANDED_PERCENTAGE}%`,
    ],
    mapPadding: (screenHeight * Math.min(percentage, initialPercentage)) / 100,
    setSnapIndex,
    updateScreenHeight,
  };
}
