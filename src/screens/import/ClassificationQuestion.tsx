import { View } from 'react-native';
import { ListRow } from '../../components/content/ListRow';
import { Touchable } from '../../components/controls/Touchable';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { SelectionMark } from '../../components/selection/SelectionMark';
import { formatCount, formatDollars } from '../../domain/numbers/formatNumber';
import type { Classification } from '../../domain/records/trip';
import type { CategoryTotals } from '../../import/summarizeImport';

interface ClassificationQuestionProps {
  unclassifiedTotals: CategoryTotals;
  /** Undefined before the user answers. Null leaves the trips unclassified. */
  answer: Classification | null | undefined;
  onAnswer: (answer: Classification | null) => void;
}

export function ClassificationQuestion({
  unclassifiedTotals,
  answer,
  onAnswer,
}: ClassificationQuestionProps) {
  const deduction = formatDollars(unclassifiedTotals.potentialDeduction);
  const options = [
    { value: 'business', title: 'Business', subtitle: `Adds ${deduction} to your deduction` },
    { value: 'personal', title: 'Personal', subtitle: 'Kept in your log, not deducted' },
    { value: null, title: 'Decide later', subtitle: 'Swipe each one in your Inbox' },
  ] as const;
  const question = `Import ${formatCount(unclassifiedTotals.tripCount, 'unclassified trip')} as`;
  return (
    <Section title={question}>
      <View role="radiogroup" aria-label={question}>
        <ListCard>
          {options.map(({ value, title, subtitle }) => (
            <Touchable
              key={title}
              role="radio"
              aria-label={title}
              aria-checked={value === answer}
              accessibilityHint={subtitle}
              onPress={() => {
                onAnswer(value);
              }}
            >
              <ListRow
                title={title}
                subtitle={subtitle}
                trailing={<SelectionMark isSelected={value === answer} />}
              />
            </Touchable>
          ))}
        </ListCard>
      </View>
    </Section>
  );
}
