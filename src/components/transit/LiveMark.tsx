import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

const SIZE = 11;

/** Keeps its width when `isLive` is false, so that times stay aligned. */
export function LiveMark({ isLive }: { isLive: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View testID={isLive ? 'live-mark' : undefined} style={styles.mark}>
      {isLive && <Rss size={SIZE} strokeWidth={3} color={colors.success} />}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: SIZE } });
