import {StyleSheet, View} from 'react-native';
import {Button, Card, Sheet, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {getChangedFields} from '../../utils/eventForm';
import {FIELD_LABELS, formatFieldValue} from './fieldDisplay';

export function ConflictSheet({draft, isVisible, onClose}) {
  const {values, conflictingValues} = draft;
  const fieldNames = conflictingValues
    ? getChangedFields(values, conflictingValues)
    : [];
  const versions = [
    {title: 'On this phone', shownValues: values},
    {title: 'Saved elsewhere', shownValues: conflictingValues},
  ];

  return (
    <Sheet
      isVisible={isVisible}
      title="Which version to keep?"
      onClose={onClose}>
      <Text color="textSecondary">
        This event was also edited on another device. These details differ.
      </Text>
      {versions.map(({title, shownValues}) => (
        <Card key={title} background="surfaceVariant" style={styles.version}>
          <Text variant="bodyStrong">{title}</Text>
          {fieldNames.map(name => (
            <View key={name}>
              <Text variant="caption" color="textSecondary">
                {FIELD_LABELS[name]}
              </Text>
              <Text numberOfLines={4}>
                {formatFieldValue(name, shownValues[name]) || 'Empty'}
              </Text>
            </View>
          ))}
        </Card>
      ))}
      <Button label="Keep this phone’s" onPress={draft.keepLocalValues} />
      <Button
        label="Use the other version"
        variant="secondary"
        onPress={draft.keepServerValues}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: {gap: spacing.xs, paddingVertical: spacing.md},
});
