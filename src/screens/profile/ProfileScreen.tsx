import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { optionalLabelField } from '../../domain/forms/formFields';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { updateSettings } from '../../operations/settings/updateSettings';

const profileSchema = z.object({
  agentName: optionalLabelField,
  brokerageName: optionalLabelField,
});

export function ProfileScreen() {
  const core = useCore();
  const { agentName, brokerageName } = core.settingsStore.settings;
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { agentName: agentName ?? '', brokerageName: brokerageName ?? '' },
  });
  const { submitForm, isSaving } = useFormSubmit(form, (values) => updateSettings(core, values));
  return (
    <FormScreen footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}>
      <Section footnote="These appear at the top of your PDF mileage log.">
        <ListCard>
          <TextField
            control={form.control}
            name="agentName"
            label="Name"
            placeholder="Optional"
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="next"
          />
          <TextField
            control={form.control}
            name="brokerageName"
            label="Brokerage"
            placeholder="Optional"
            autoCapitalize="words"
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
