import {Linking, StyleSheet} from 'react-native';
import {IconButton, Row} from '../../components/ui';
import {getSocialLinkKind} from '../../data/socialLinks';
import {spacing} from '../../theme';
import {showToast} from '../../utils/toast';

function openLink(url) {
  Linking.openURL(url).catch(() =>
    showToast('That link couldn’t be opened.', {type: 'error'}),
  );
}

export function SocialLinks({links}) {
  if (links.length === 0) {
    return null;
  }
  return (
    <Row gap={spacing.sm} isWrapping style={styles.links}>
      {links.map(({kind, url}) => {
        const {name, icon} = getSocialLinkKind(kind);
        return (
          <IconButton
            key={`${kind}:${url}`}
            role="link"
            icon={icon}
            label={name}
            onPress={() => openLink(url)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {flexShrink: 1, justifyContent: 'center'},
});
