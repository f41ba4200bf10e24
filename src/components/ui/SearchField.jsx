import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing, typography} from '../../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';

// The server's limit for search text.
const MAX_SEARCH_LENGTH = 100;

export function SearchField({
  label,
  value,
  onChangeText,
  isInHeader = false,
  style,
  ...props
}) {
  const {colors, isDark} = useTheme();
  const [background, content, secondary] = isInHeader
    ? ['headerControl', 'headerText', 'headerTextSecondary']
    : ['surfaceVariant', 'text', 'textSecondary'];

  return (
    <Row
      gap={spacing.sm}
      style={[styles.field, {backgroundColor: colors[background]}, style]}>
      <Icon name="search-outline" color={secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[secondary]}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, {color: colors[content]}]}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color={secondary}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {paddingLeft: 14, borderRadius: radii.pill},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
