import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, Illustration, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';

export function ReviewInvitation({event}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const params = {organizerId: event.organizer.id, eventId: event.id};

  return (
    <Row gap={spacing.sm} style={[styles.row, {borderTopColor: colors.border}]}>
      <Illustration name="star" size={24} />
      <Text variant="bodyStrong" style={styles.question}>
        How was it?
      </Text>
      <Button
        label="Write review"
        aria-label={`Write review of ${event.title}`}
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('WriteReview', params)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: 10, paddingVertical: 10, borderTopWidth: 1},
  question: {flex: 1},
});
