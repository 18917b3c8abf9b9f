import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { useFundamentals } from '@/hooks/queries/market';
import type { AlertType } from '@/services/api/alerts';

const TYPE_OPTIONS: { value: AlertType; label: string }[] = [
  { value: 'priceAbove', label: 'Above' },
  { value: 'priceBelow', label: 'Below' },
  { value: 'dayMovePct', label: '% move' },
  { value: 'earnings', label: 'Earnings' },
];

type AlertTypeControlProps = {
  symbol: string;
  value: AlertType;
  onChange: (type: AlertType) => void;
};

export function AlertTypeControl({ symbol, ...controlProps }: AlertTypeControlProps): ReactElement {
  const reportsEarnings = !useFundamentals(symbol).data?.isEtf;
  const options = TYPE_OPTIONS.filter(({ value }) => reportsEarnings || value !== 'earnings');
  return <SegmentedControl label="Alert type" options={options} {...controlProps} />;
}
