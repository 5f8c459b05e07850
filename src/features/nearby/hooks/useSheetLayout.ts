import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const COLLAPSED_PERCENTAGE = 22;
const INITIAL_PERCENTAGE = 70;
const EXPANDED_PERCENTAGE = 98;
/** The sheet height that shows an empty or error message with its button, at font scale 1. */
const MESSAGE_SHEET_HEIGHT = 340;

interface SheetLayout {
  snapPoints: [string, string, string];
  /** Stops at the initial height, because the expanded sheet leaves no map. */
  mapPadding: number;
  setSnapIndex: (index: number) => void;
  updateScreenHeight: (height: number) => void;
}

export function useSheetLayout(hasMessage: boolean): SheetLayout {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [isCollapsed, setIsCollapsed] = useState(false);

  function updateScreenHeight(height: number): void {
    setScreenHeight(height);
    if (height === 0) {
      setIsCollapsed(false);
    }
  }

  const minPercentage = hasMessage
    ? (100 * MESSAGE_SHEET_HEIGHT * fontScale) / screenHeight
    : 0;
  const initialPercentage = Math.min(
    Math.max(INITIAL_PERCENTAGE, minPercentage),
    EXPANDED_PERCENTAGE,
  );
  const coveredPercentage = isCollapsed
    ? COLLAPSED_PERCENTAGE
    : initialPercentage;

  return {
    snapPoints: [
      `${COLLAPSED_PERCENTAGE}%`,
      `${initialPercentage}%`,
      `${EXPANDED_PERCENTAGE}%`,
    ],
    mapPadding: (screenHeight * coveredPercentage) / 100,
    setSnapIndex: index => setIsCollapsed(index === 0),
    updateScreenHeight,
  };
}
