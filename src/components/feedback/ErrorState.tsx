import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Couldn’t load your trips',
  message = 'Nothing was changed or deleted. Try again, or reopen the app.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
