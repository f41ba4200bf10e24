import {StyleSheet} from 'react-native';
import {IconButton, Row} from '../../components/ui';
import {getSocialLinkKind} from '../../data/socialLinks';
import {useOpenWebPage} from '../../hooks/useOpenWebPage';
import {spacing} from '../../theme';

export function SocialLinks({links}) {
  const openWebPage = useOpenWebPage();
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
            onPress={() => openWebPage(url)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {flexShrink: 1, justifyContent: 'center'},
});
