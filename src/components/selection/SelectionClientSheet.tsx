import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../../app/AppContext';
import { createTextField } from '../../domain/forms/formFields';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedClose } from '../../hooks/useDiscardGuard';
import { useSuggestions } from '../../hooks/useSuggestions';
import { resolveClientName } from '../../operations/trips/suggestions';
import { Button } from '../controls/Button';
import { ListCard } from '../layout/Card';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { ClientField } from '../tripForm/ClientField';

const formSchema = z.object({
  clientName: createTextField(MAX_LABEL_LENGTH, 'Enter the client’s name.'),
});

interface SelectionClientSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  onSave: (clientName: string) => Promise<void>;
}

export function SelectionClientSheet({
  isOpen,
  title,
  onClose,
  onSave,
}: SelectionClientSheetProps) {
  const core = useCore();
  const { clients } = useSuggestions();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { clientName: '' } });
  const save = useAsyncAction(
    form.handleSubmit(async ({ clientName }) => onSave(await resolveClientName(core, clientName))),
  );
  const { isDirty } = form.formState;
  const requestClose = useConfirmedClose(isDirty, () => {
    form.reset();
    onClose();
  });
  return (
    <Sheet isOpen={isOpen} title={title} onClose={requestClose}>
      <ListCard>
        <ClientField
          control={form.control}
          name="clientName"
          suggestions={clients}
          placeholder="Name"
          autoFocus
        />
      </ListCard>
      <Button label="Save" isLoading={save.isPending} onPress={save.run} />
    </Sheet>
  );
}
