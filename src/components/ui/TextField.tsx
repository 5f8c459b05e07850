import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ComponentType, type ReactElement } from 'react';
import {
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  createStylesHook,
  estimateTextWidth,
  fontFamilies,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The screen's margins, the icon and the input's padding, in dp. */
const NON_TEXT_WIDTH = 84;

interface TextFieldProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
> {
  /** The placeholder, and the name that a screen reader speaks. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: LucideIcon;
  /** Draws a bordered white field, for use on the grey screen background. */
  isOutlined?: boolean;
  /** BottomSheetTextInput, for a field inside a sheet. */
  inputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  icon = Search,
  isOutlined,
  inputComponent: Input = TextInput,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A placeholder cannot wrap, so the text grows only as far as `label` fits.
  const fittingFontScale =
    (useWindowDimensions().width - NON_TEXT_WIDTH) /
    estimateTextWidth(label, 'rowTitle');

  return (
    <View
      style={[
        styles.field,
        isOutlined && styles.outlined,
        isFocused && styles.focused,
      ]}
    >
      <Icon icon={icon} color="captionText" />
      <Input
        autoCapitalize="none"
        enterKeyHint="search"
        {...inputProps}
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.captionText}
        cursorColor={colors.primaryText}
        maxFontSizeMultiplier={Math.max(
          1,
          Math.min(fittingFontScale, MAX_FIXED_FONT_SCALE),
        )}
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          color="captionText"
          accessibilityLabel={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBackground,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  outlined: {
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm + 2,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.rowTitle.fontSize,
  },
}));
