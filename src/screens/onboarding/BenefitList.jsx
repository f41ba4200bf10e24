import {StyleSheet, View} from 'react-native';
import {Illustration, ListCard, ListRow} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows, spacing} from '../../theme';

/** Why a permission helps. Each benefit is `{illustration, title, subtitle}`. */
export function BenefitList({illustration, benefits}) {
  const {colors} = useTheme();
  return (
    <>
      <View style={styles.hero}>
        <View style={[styles.halo, {backgroundColor: colors.accentBackground}]}>
          <View style={[styles.circle, {backgroundColor: colors.surface}]}>
            <Illustration name={illustration} size={84} />
          </View>
        </View>
      </View>
      <ListCard>
        {benefits.map(benefit => (
          <ListRow
            key={benefit.title}
            title={benefit.title}
            subtitle={benefit.subtitle}
            leading={<Illustration name={benefit.illustration} size={36} />}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  halo: {padding: spacing.lg, borderRadius: radii.pill},
  circle: {padding: spacing.xl, borderRadius: radii.pill, ...shadows.card},
});
