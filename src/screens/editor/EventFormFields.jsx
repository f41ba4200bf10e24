import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  FormTextField,
  Row,
  ScreenScrollView,
} from '../../components/ui';
import {spacing} from '../../theme';
import {CategoryField} from './CategoryField';
import {TEXT_LIMITS} from '../../utils/eventSchema';
import {ImagesField} from './ImagesField';
import {PinField} from './PinField';
import {ScheduleFields} from './ScheduleFields';
import {TimeZoneField} from './TimeZoneField';

/** The scrolling form. `ref.scrollToFirst(names)` shows the topmost of them. */
export function EventFormFields({ref, uploads, header, footer, onOpenPanel}) {
  const scrollViewRef = useRef(null);
  const offsetsRef = useRef({});

  useImperativeHandle(ref, () => ({
    scrollToFirst(fieldNames) {
      const offsets = fieldNames.map(name => offsetsRef.current[name] ?? 0);
      if (offsets.length > 0) {
        const y = Math.max(0, Math.min(...offsets) - spacing.lg);
        scrollViewRef.current.scrollTo({y});
      }
    },
  }));

  function trackOffset(...fieldNames) {
    return ({nativeEvent: {layout}}) =>
      fieldNames.forEach(name => {
        offsetsRef.current[name] = layout.y;
      });
  }

  return (
    <ScreenScrollView ref={scrollViewRef} contentStyle={styles.content}>
      {header}
      <ImagesField uploads={uploads} />
      <View onLayout={trackOffset('title')}>
        <FormTextField
          name="title"
          label="Title"
          placeholder="What’s happening?"
          maxCodePoints={TEXT_LIMITS.title}
        />
      </View>
      <View onLayout={trackOffset('categoryId')}>
        <CategoryField />
      </View>
      <View onLayout={trackOffset('startAt', 'endAt')}>
        <ScheduleFields />
      </View>
      <View onLayout={trackOffset('venueName', 'pin')} style={styles.venue}>
        <FormTextField
          name="venueName"
          label="Venue"
          placeholder="The name of the place"
          autoCapitalize="words"
        />
        <PinField onPress={() => onOpenPanel('pin')} />
      </View>
      <View onLayout={trackOffset('address')}>
        <FormTextField
          name="address"
          label="Address"
          placeholder="Optional"
          autoCapitalize="words"
          autoComplete="street-address"
        />
      </View>
      <View onLayout={trackOffset('timeZone')}>
        <TimeZoneField onPress={() => onOpenPanel('timeZone')} />
      </View>
      <View onLayout={trackOffset('description')}>
        <FormTextField
          name="description"
          label="Description"
          placeholder="What to expect, who it’s for, what to bring"
          maxCodePoints={TEXT_LIMITS.description}
          multiline
        />
      </View>
      <Row onLayout={trackOffset('capacity', 'priceText')} style={styles.pair}>
        <FormTextField
          name="capacity"
          label="Capacity"
          placeholder="No limit"
          inputMode="numeric"
          style={styles.half}
        />
        <FormTextField
          name="priceText"
          label="Price"
          placeholder="Optional"
          style={styles.half}
        />
      </Row>
      <Button
        label="Preview as a participant"
        icon="eye-outline"
        variant="secondary"
        onPress={() => onOpenPanel('preview')}
      />
      {footer}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingBottom: spacing.lg},
  venue: {gap: spacing.sm},
  pair: {alignItems: 'flex-start'},
  half: {flex: 1},
});
