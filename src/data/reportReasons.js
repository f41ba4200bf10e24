export const REPORT_REASON_LABELS = {
  spam: 'Spam or a scam',
  misleading: 'False or misleading',
  abuse: 'Hate or harassment',
  inappropriate: 'Inappropriate or unsafe',
  other: 'Something else',
};
