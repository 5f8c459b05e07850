import type { ReactElement } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App, type AppProps } from '../src/App';
import { Text } from '../src/components/ui';
import { createStylesHook } from '../src/theme';

/** The app above a footer which says that the provider's data is not real. */
export function SampleDataApp(props: AppProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaProvider>
      <App {...props} />
      <SafeAreaView edges={['bottom']} style={styles.footer}>
        <Text variant="tabLabel" color="captionText">
          Voorbeeldgegevens
        </Text>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: { alignItems: 'center', backgroundColor: colors.cardBackground },
}));
