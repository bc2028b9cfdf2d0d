import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import List from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCore } from '../../app/AppContext';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { formatCount } from '../../domain/numbers/formatNumber';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ImportResult } from '../../operations/import/importTrips';
import { undoImport } from '../../operations/import/undoImport';
import { TotalsCard } from './TotalsCard';

interface ResultStepProps {
  result: ImportResult;
  onUndone: () => void;
}

export function ResultStep({ result, onUndone }: ResultStepProps) {
  const core = useCore();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const { range, totals } = result;
  const unclassifiedCount = totals.unclassified.tripCount;

  const { run: startUndo, isPending } = useAsyncAction(async () => {
    await undoImport(core, result);
    onUndone();
    showSnackbar('Import undone');
  }, 'Couldn’t undo the import');

  if (isPending) {
    return (
      <Screen>
        <LoadingState message="Undoing the import…" />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          label="Done"
          onPress={() => {
            navigation.goBack();
          }}
        />
      }
    >
      <Banner
        icon={CircleCheck}
        tone="accent"
        title="Import complete"
        message={
          unclassifiedCount > 0
            ? `Your Inbox has ${formatCount(unclassifiedCount, 'new trip')} to classify.`
            : 'Your reports now include these trips.'
        }
      />
      {range && <TotalsCard caption="Added to your log" totals={totals} range={range} />}
      <ListCard>
        {range && (
          <ListRow
            icon={List}
            title="See the trips"
            onPress={() => {
              navigation.navigate('AllTrips', { range });
            }}
          />
        )}
        <ListRow
          icon={Undo2}
          tone="danger"
          title="Undo import"
          subtitle="Available until you close this screen"
          trailing={null}
          onPress={startUndo}
        />
      </ListCard>
    </Screen>
  );
}
