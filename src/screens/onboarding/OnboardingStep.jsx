import {StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Button,
  Header,
  IconButton,
  Row,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

/** The frame of one step. `action` is the props of its main Button. */
export function OnboardingStep({step, title, subtitle, action, children}) {
  const {colors} = useTheme();
  const {index, count, onBack, onNext} = step;

  return (
    <Screen>
      <Header>
        <Row>
          {index > 0 && (
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="header"
              onPress={onBack}
            />
          )}
          <Row
            accessible
            role="progressbar"
            aria-label={`Step ${index + 1} of ${count}`}
            gap={6}
            style={styles.progress}>
            {Array.from({length: count}, (_, segmentIndex) => (
              <View
                key={segmentIndex}
                style={[
                  styles.segment,
                  {
                    backgroundColor:
                      segmentIndex <= index
                        ? colors.accent
                        : colors.headerControl,
                  },
                ]}
              />
            ))}
          </Row>
          <Button
            label="Skip"
            variant="headerText"
            isSmall
            onPress={onNext}
            style={styles.skip}
          />
        </Row>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="display"
            color="headerText"
            maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text color="headerTextSecondary" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </View>
      </Header>
      <ScreenScrollView>{children}</ScreenScrollView>
      <BottomBar>
        <Button style={styles.action} {...action} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {flex: 1, paddingLeft: spacing.xs},
  segment: {flex: 1, height: 5, borderRadius: radii.pill},
  skip: {paddingHorizontal: spacing.sm},
  titles: {paddingHorizontal: spacing.xs, paddingBottom: spacing.xs},
  action: {flex: 1},
});
