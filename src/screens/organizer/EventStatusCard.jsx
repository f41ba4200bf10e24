import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Photo, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatManagedTime, formatManagedTitle} from './managedEventRows';

const DONE = {icon: 'checkmark-circle', color: 'successText'};
const CURRENT = {icon: 'time', color: 'accentText'};
const FAILED = {icon: 'close-circle', color: 'dangerText'};
const PENDING = {icon: 'ellipse-outline', color: 'textSecondary'};

const STEPS_BY_GROUP = {
  draft: {Draft: CURRENT, 'In review': PENDING, Published: PENDING},
  submitted: {Draft: DONE, 'In review': CURRENT, Published: PENDING},
  rejected: {Draft: DONE, Rejected: FAILED, Published: PENDING},
  published: {Draft: DONE, 'In review': DONE, Published: DONE},
  ended: {Draft: DONE, Published: DONE, Ended: DONE},
  cancelled: {Draft: DONE, Published: DONE, Cancelled: FAILED},
};

export function EventStatusCard({event}) {
  const {colors} = useTheme();
  const now = useNow();
  const steps = Object.entries(STEPS_BY_GROUP[event.group]);
  const [currentLabel] = steps.filter(([, step]) => step !== PENDING).pop();

  return (
    <Card style={styles.card}>
      <Row>
        <Photo uri={event.thumbnailUrl} size={56} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{formatManagedTitle(event)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatManagedTime(event, now)}
          </Text>
        </View>
      </Row>
      <Row accessible aria-label={`Status: ${currentLabel}`} gap={spacing.xs}>
        {steps.map(([label, step], index) => (
          <Fragment key={label}>
            {index > 0 && (
              <View
                style={[
                  styles.connector,
                  {
                    backgroundColor:
                      step === PENDING ? colors.border : colors.successText,
                  },
                ]}
              />
            )}
            <Icon name={step.icon} size={18} color={step.color} />
            <Text
              variant="captionStrong"
              color={step.color}
              maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Fragment>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  texts: {flex: 1},
  connector: {flex: 1, height: 2, marginHorizontal: 2, borderRadius: 1},
});
