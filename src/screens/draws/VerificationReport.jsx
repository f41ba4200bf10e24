import {StyleSheet} from 'react-native';
import {
  Card,
  Icon,
  Illustration,
  ListCard,
  ListRow,
  SectionTitle,
  Text,
} from '../../components/ui';
import {spacing} from '../../theme';
import {formatEntries, formatRanges} from '../../utils/draws';
import {verifyDraw} from '../../utils/drawVerification';
import {VerificationDetails} from './VerificationDetails';
import {describeSteps} from './verificationSteps';

const STEP_ICONS = {
  passed: {name: 'checkmark-circle', color: 'successText'},
  partial: {name: 'information-circle', color: 'accentText'},
  failed: {name: 'close-circle', color: 'dangerText'},
};

export function VerificationReport({draw, receipt}) {
  const verification = verifyDraw(draw, receipt);
  const {isValid} = verification;
  const ownNumbers = formatRanges(draw.viewer.ranges);

  return (
    <>
      <Card
        background={isValid ? 'surface' : 'dangerBackground'}
        style={styles.verdict}>
        <Illustration name={isValid ? 'shield' : 'construction'} size={64} />
        <Text role="heading" variant="title" isCentered>
          {isValid ? 'The result checks out' : 'The result doesn’t check out'}
        </Text>
        <Text color="textSecondary" isCentered>
          Number {draw.winningNumber} won “{draw.prize}”, out of{' '}
          {formatEntries(draw.totalEntries)}.
          {ownNumbers ? ` You had ${ownNumbers}.` : ''}
        </Text>
        {!isValid && (
          <Text variant="bodyStrong" color="dangerText" isCentered>
            Keep a screenshot of this page, and contact us from Help and terms.
          </Text>
        )}
      </Card>
      <SectionTitle title="What your phone checked" />
      <ListCard>
        {describeSteps(draw, receipt, verification).map(step => (
          <ListRow
            key={step.title}
            title={step.title}
            subtitle={step.explanation}
            leading={<Icon size={24} {...STEP_ICONS[step.result]} />}
            style={styles.step}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.limit}>
        This check can’t show whether someone with access to our server read the
        secret early and then added or voided entries.
      </Text>
      <VerificationDetails draw={draw} verification={verification} />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: {alignItems: 'center', gap: spacing.sm},
  step: {alignItems: 'flex-start', paddingVertical: spacing.md},
  limit: {paddingHorizontal: spacing.xs},
});
