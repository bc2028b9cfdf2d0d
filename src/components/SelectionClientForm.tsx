import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../app/AppContext';
import { createTextField } from '../domain/formFields';
import { MAX_LABEL_LENGTH } from '../domain/limits';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useSuggestions } from '../hooks/useSuggestions';
import { resolveClientName } from '../operations/suggestions';
import { Button } from './Button';
import { ListCard } from './Card';
import { ClientField } from './ClientField';

const formSchema = z.object({
  clientName: createTextField(MAX_LABEL_LENGTH, 'Enter the client’s name.'),
});

export function SelectionClientForm({ onSave }: { onSave: (clientName: string) => Promise<void> }) {
  const core = useCore();
  const { clients } = useSuggestions();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { clientName: '' } });
  const save = useAsyncAction(
    form.handleSubmit(async ({ clientName }) => onSave(await resolveClientName(core, clientName))),
  );
  return (
    <>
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
    </>
  );
}
