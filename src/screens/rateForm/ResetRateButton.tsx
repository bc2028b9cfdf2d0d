import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import type { LocalDate } from '../../domain/dates/localDate';
import { findBundledPeriod } from '../../domain/money/bundledRates';
import { formatRate } from '../../domain/numbers/formatNumber';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { resetRate } from '../../operations/settings/editRates';

interface ResetRateButtonProps {
  effectiveFrom: LocalDate;
  onReset: () => void;
}

export function ResetRateButton({ effectiveFrom, onReset }: ResetRateButtonProps) {
  const core = useCore();
  const confirm = useConfirm();
  const bundledPeriod = findBundledPeriod(effectiveFrom);
  const label = bundledPeriod
    ? `Reset to ${formatRate(bundledPeriod.centsPerMile)}`
    : 'Delete rate';
  const resetAction = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: 'The deduction of the trips that use this rate will change.',
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetRate(core, effectiveFrom);
    onReset();
  });
  return (
    <Button
      label={label}
      variant="danger"
      size="regular"
      isLoading={resetAction.isPending}
      onPress={resetAction.run}
    />
  );
}
