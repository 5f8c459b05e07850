import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../components/ui';
import { createStylesHook, MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme';
import type { TabRootName } from './tabs';

export function TabHeader({
  rootName,
}: {
  rootName: TabRootName;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isPlanTab = rootName === 'Plan';

  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, minHeight: top + sizes.header },
      ]}
    >
      <Text
        variant="title"
        color={isPlanTab ? 'primaryText' : 'text'}
        accessibilityRole="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {isPlanTab ? t('common.wordmark') : t(`common.tabTitle.${rootName}`)}
      </Text>
      <IconButton
        icon={Settings}
        accessibilityLabel={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  title: { flex: 1 },
}));
