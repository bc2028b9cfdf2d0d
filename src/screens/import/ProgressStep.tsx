import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';

interface ProgressStepProps {
  title: string;
  message: string;
  fraction: number;
}

export function ProgressStep({ title, message, fraction }: ProgressStepProps) {
  return (
    <Screen>
      <Card>
        <AppText role="heading" variant="figure">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
        <ProgressBar label={title} fraction={fraction} />
      </Card>
    </Screen>
  );
}
