import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../../app/AppContext';
import { deleteAllData } from '../../backup/deleteAllData';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { TextField } from '../../components/fields/TextField';
import { Card, ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTripCountLabel } from '../../hooks/useTripCountLabel';
import { BackupOffer } from './BackupOffer';

const formSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'Type DELETE in capital letters.'),
});

export function DeleteAllDataScreen() {
  const core = useCore();
  const { showSnackbar } = useSnackbar();
  const tripCountLabel = useTripCountLabel();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { confirmation: '' },
    mode: 'onTouched',
  });
  const isConfirmed = formSchema.safeParse(useWatch({ control: form.control })).success;
  // The default settings replace this screen with onboarding.
  const deletion = useAsyncAction(async () => {
    await deleteAllData(core);
    showSnackbar('All data deleted');
  }, 'Couldn’t delete everything');

  return (
    <FormScreen
      footer={
        <Button
          label="Delete all data"
          variant="danger"
          size="large"
          icon={Trash}
          isDisabled={!isConfirmed}
          isLoading={deletion.isPending}
          onPress={deletion.run}
        />
      }
    >
      <Card>
        <AppText role="heading" variant="title" color="danger">
          This can’t be undone
        </AppText>
        <AppText color="textMuted">
          {tripCountLabel} will be erased from this phone, along with your routes, clients, places,
          vehicles and settings. Tracking and reminders will stop.
        </AppText>
      </Card>
      <BackupOffer />
      <Section
        title="To confirm"
        footnote="Backups and reports that you saved or sent elsewhere aren’t deleted."
      >
        <ListCard>
          <TextField
            control={form.control}
            name="confirmation"
            label="Type DELETE"
            placeholder="Required"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
