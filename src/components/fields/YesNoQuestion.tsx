import { AppText } from '../content/AppText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Card } from '../layout/Card';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface YesNoQuestionProps {
  question: string;
  /** Null is unanswered. */
  value: boolean | null;
  onChange: (value: boolean) => void;
}

export function YesNoQuestion({ question, value, onChange }: YesNoQuestionProps) {
  return (
    <Card>
      <AppText variant="bodyStrong">{question}</AppText>
      <SegmentedControl label={question} options={ANSWERS} value={value} onChange={onChange} />
    </Card>
  );
}
