import type { ReadState } from '../../hooks/useObservable';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The loading or error state of a `read` that has no value. */
export function ReadFallback({ read }: { read: ReadState<unknown> }) {
  return read.hasError ? <ErrorState onRetry={read.retry} /> : <LoadingState />;
}
