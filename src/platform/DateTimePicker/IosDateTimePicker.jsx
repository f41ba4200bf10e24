import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, ScrollView, StyleSheet} from 'react-native';

import {Button, Card, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerDate';

export function IosDateTimePicker({title, value, onConfirm, onCancel}) {
  const {colors, isDark} = useTheme();
  const [date, setDate] = useState(() => parsePickerValue(value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <ScrollView
        bounces={false}
        style={{backgroundColor: colors.backdrop}}
        contentContainerStyle={styles.backdrop}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <NativeDateTimePicker
            accessibilityLabel={title}
            mode="datetime"
            display="inline"
            value={date}
            timeZoneName={PICKER_TIME_ZONE}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          />
          <Row>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={() => onCancel()}
              style={styles.action}
            />
            <Button
              label="Done"
              onPress={() => onConfirm(formatPickerValue(date))}
              style={styles.action}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {gap: spacing.sm},
  action: {flex: 1},
});
