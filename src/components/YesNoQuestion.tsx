import { AppText } from './AppText';
import { Card } from './Card';
import { SegmentedControl } from './SegmentedControl';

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
