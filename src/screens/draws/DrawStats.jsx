import {StyleSheet} from 'react-native';
import {Row, Stat} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useCountUp} from '../../hooks/useCountUp';
import {radii, spacing} from '../../theme';
import {formatOdds} from '../../utils/draws';
import {formatNumber} from '../../utils/format';

/** The viewer's entries and odds, around the live total. The organizer sees the draw's figures. */
export function DrawStats({draw, style}) {
  const {colors} = useTheme();
  const total = formatNumber(useCountUp(draw.totalEntries));

  return (
    <Row
      gap={0}
      style={[styles.row, {backgroundColor: colors.background}, style]}>
      {draw.management ? (
        <>
          <Stat value={total} label="Entries" />
          <Stat
            value={formatNumber(draw.management.entrantCount)}
            label="People"
          />
        </>
      ) : (
        <>
          <Stat value={draw.viewer.entryCount} label="Your entries" />
          <Stat value={total} label="Total, live" />
          <Row style={styles.odds}>
            <Stat value={formatOdds(draw)} label="Your odds" />
          </Row>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  // "1 in 124" needs more than a third of a narrow phone.
  odds: {flex: 1.25},
});
