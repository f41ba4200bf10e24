import {StyleSheet, View} from 'react-native';
import {Avatar, Header, Text} from '../../components/ui';
import {spacing} from '../../theme';

export function OrganizerHeader({organizer}) {
  const {displayName, photoUrl, bio} = organizer;

  return (
    <Header overlap={44}>
      <View style={styles.identity}>
        <Avatar
          name={displayName}
          photoUrl={photoUrl}
          size={88}
          style={styles.avatar}
        />
        <Text role="heading" variant="title" color="headerText" isCentered>
          {displayName}
        </Text>
        {bio ? (
          <Text variant="caption" color="headerTextSecondary" isCentered>
            {bio}
          </Text>
        ) : null}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  avatar: {marginTop: spacing.md, marginBottom: spacing.xs},
});
