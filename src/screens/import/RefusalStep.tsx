import FileX from 'lucide-react-native/icons/file-x';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';

interface RefusalStepProps {
  fileName: string;
  message: string;
  onChooseFile: () => void;
}

export function RefusalStep({ fileName, message, onChooseFile }: RefusalStepProps) {
  return (
    <Screen footer={<Button label="Choose another file" onPress={onChooseFile} />}>
      <EmptyState icon={FileX} tone="warning" title="Can’t import this file" message={message} />
      <AppText variant="caption" color="textMuted" align="center">
        Nothing from {fileName} was added.
      </AppText>
    </Screen>
  );
}
