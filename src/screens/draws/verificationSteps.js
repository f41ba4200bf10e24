function describeSeedStep(receipt, {isSeedValid}) {
  if (!isSeedValid) {
    return {
      result: 'failed',
      title: 'The secret has changed',
      explanation:
        'The secret revealed at closing doesn’t match the fingerprint published for this draw.',
    };
  }
  if (!receipt) {
    return {
      result: 'partial',
      title: 'No saved fingerprint on this phone',
      explanation:
        'The draw’s secret matches the fingerprint we show today. Only a phone that entered the draw can confirm that it never changed.',
    };
  }
  return {
    result: 'passed',
    title: 'The secret didn’t change',
    explanation:
      'Each draw starts with a random secret. This phone saved its fingerprint when you entered, and the secret revealed at closing matches it.',
  };
}

function describeNumberStep(draw, {isNumberValid, computed}) {
  if (!isNumberValid) {
    return {
      result: 'failed',
      title: 'The winning number is different',
      explanation: `This phone worked out ${computed?.winningNumber ?? 'no winning number'}, but the draw announced ${draw.winningNumber}.`,
    };
  }
  const voidedNote =
    computed.attemptIndex > 0 ? ', skipping voided entries' : '';
  return {
    result: 'passed',
    title: 'The winning number follows from it',
    explanation: `This phone repeated the calculation from the secret and the number of entries${voidedNote}, and also got ${draw.winningNumber}.`,
  };
}

const OUTCOME_FAILURE_STEP = {
  result: 'failed',
  title: 'Your entries weren’t counted correctly',
  explanation:
    'The entry numbers saved on this phone don’t agree with the announced result.',
};

/** Explain a `verifyDraw` result as `{result, title, explanation}` steps. */
export function describeSteps(draw, receipt, verification) {
  return [
    describeSeedStep(receipt, verification),
    describeNumberStep(draw, verification),
    ...(verification.isOutcomeValid ? [] : [OUTCOME_FAILURE_STEP]),
  ];
}
