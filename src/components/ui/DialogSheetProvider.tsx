import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useSheetModality(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

/**
 * Hosts each DialogSheet above `children`. accessibilityViewIsModal cannot hide
 * them: Android ignores it, and iOS applies it only to sibling views.
 */
export function DialogSheetProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens when aria-hidden changes. */}
        <View
          aria-hidden={sheetCount > 0}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
