import {StyleSheet} from 'react-native';
import {Row, Text, Touchable} from '../../components/ui';
import {useOpenWebPage} from '../../hooks/useOpenWebPage';
import {sizes, spacing} from '../../theme';

export function LegalLinks() {
  const openWebPage = useOpenWebPage();

  function renderLink(label, path) {
    return (
      <Touchable
        role="link"
        onPress={() => openWebPage(path)}
        style={styles.target}>
        <Text variant="caption" color="textSecondary" style={styles.link}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row gap={0} isWrapping style={styles.row}>
      <Text variant="caption" color="textSecondary" isCentered>
        By continuing you accept the
      </Text>
      <Row gap={0}>
        {renderLink('Terms', '/terms')}
        <Text variant="caption" color="textSecondary">
          and
        </Text>
        {renderLink('Privacy Policy', '/privacy')}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  link: {textDecorationLine: 'underline'},
});
