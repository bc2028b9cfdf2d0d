import { useServices } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { ListRow } from '../../components/content/ListRow';
import { TextButton } from '../../components/controls/TextButton';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { getYear } from '../../domain/dates/localDate';
import type { ReadOptions } from '../../import/detectFileFormat';
import { getToday } from '../../operations/currentTime';

interface Question {
  title: string;
  message: string;
  answers: { title: string; subtitle?: string; options: Partial<ReadOptions> }[];
}

const OFFERED_YEAR_COUNT = 8;

const MILES_SCOPE_QUESTION: Question = {
  title: 'Do your miles include the drive back?',
  message: 'Some rows in this file are marked as round trips.',
  answers: [
    {
      title: 'Yes, they cover both ways',
      subtitle: 'Import the miles as written',
      options: { milesScope: 'wholeTrip' },
    },
    {
      title: 'No, they’re one way',
      subtitle: 'Double the miles of round trips',
      options: { milesScope: 'oneWay' },
    },
  ],
};

function buildYearQuestion(currentYear: number): Question {
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => currentYear - index);
  return {
    title: 'Which year is this log for?',
    message:
      'Its dates have no year. If it covers more than one, add the years in your spreadsheet first.',
    answers: years.map((year) => ({ title: String(year), options: { year } })),
  };
}

interface QuestionStepProps {
  optionName: 'year' | 'milesScope';
  onAnswer: (changes: Partial<ReadOptions>) => void;
  onChooseFile: () => void;
}

/** Asks for a read option that the file leaves ambiguous. */
export function QuestionStep({ optionName, onAnswer, onChooseFile }: QuestionStepProps) {
  const currentYear = getYear(getToday(useServices().clock));
  const question = optionName === 'year' ? buildYearQuestion(currentYear) : MILES_SCOPE_QUESTION;
  return (
    <Screen>
      <Card>
        <AppText role="heading" variant="figure">
          {question.title}
        </AppText>
        <AppText color="textMuted">{question.message}</AppText>
      </Card>
      <ListCard>
        {question.answers.map(({ title, subtitle, options }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            onPress={() => {
              onAnswer(options);
            }}
          />
        ))}
      </ListCard>
      <TextButton label="Choose another file" onPress={onChooseFile} />
    </Screen>
  );
}
