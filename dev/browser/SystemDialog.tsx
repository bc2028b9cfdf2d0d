import type { ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemDialog({ title, onCancel, children }: SystemDialogProps) {
  return (
    <dialog ref={showModal} role="alertdialog" aria-label={title} onCancel={onCancel}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}
