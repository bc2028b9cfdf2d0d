import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedClose } from '../../hooks/useDiscardGuard';
import { Button } from '../controls/Button';
import { TextField } from '../fields/TextField';
import { ListCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { Sheet, type SheetProps } from './Sheet';

interface TextEntrySheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  input: { label: string; unit?: string } & Pick<
    TextInputProps,
    'inputMode' | 'placeholder' | 'autoCapitalize'
  >;
  initialText: string;
  field: z.ZodType<string, string>;
  footnote?: string;
  onSave: (value: string) => Promise<void>;
  /** Shown under Save. */
  children?: ReactNode;
}

/** A sheet that edits one value. It closes after a save, and asks before it discards an edit. */
export function TextEntrySheet({
  isOpen,
  title,
  onClose,
  input,
  initialText,
  field,
  footnote,
  onSave,
  children,
}: TextEntrySheetProps) {
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ text: field })),
    defaultValues: { text: initialText },
  });
  useEffect(() => {
    if (isOpen) reset({ text: initialText });
  }, [isOpen, initialText, reset]);

  const save = useAsyncAction(() =>
    handleSubmit(async ({ text }) => {
      await onSave(text);
      onClose();
    })(),
  );
  const requestClose = useConfirmedClose(isDirty, onClose);

  return (
    <Sheet isOpen={isOpen} title={title} onClose={requestClose}>
      <Section footnote={footnote}>
        <ListCard>
          <TextField
            control={control}
            name="text"
            autoFocus
            onSubmitEditing={save.run}
            {...input}
          />
        </ListCard>
      </Section>
      <Button label="Save" isLoading={save.isPending} isDisabled={!isOpen} onPress={save.run} />
      {children}
    </Sheet>
  );
}
