import {StyleSheet} from 'react-native';
import {ExpandableRow, Text} from '../../components/ui';
import {spacing} from '../../theme';

export function HelpTopic({question, answer}) {
  return (
    <ExpandableRow title={question}>
      <Text color="textSecondary" style={styles.answer}>
        {answer}
      </Text>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  answer: {marginBottom: spacing.lg},
});
