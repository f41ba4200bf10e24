import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import {listEventChanges} from './eventChanges';
import {InsetPanel} from './InsetPanel';

export function EventChangeList({oldValues, newValues}) {
  const changes = listEventChanges(oldValues, newValues);

  return (
    <InsetPanel>
      {changes.length === 0 && (
        <Text variant="caption" color="textSecondary">
          The title, time and venue are as last approved.
        </Text>
      )}
      {changes.map(({label, oldValue, newValue}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: was ${oldValue}, now ${newValue}`}>
          <Text variant="captionStrong" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.oldValue}>
            {oldValue}
          </Text>
          <Text variant="captionStrong">{newValue}</Text>
        </View>
      ))}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  oldValue: {textDecorationLine: 'line-through'},
});
