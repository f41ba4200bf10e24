import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, ListRow, Text} from '../../components/ui';
import {spacing} from '../../theme';

export function HelpTopic({question, answer}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: {marginBottom: spacing.lg},
});
