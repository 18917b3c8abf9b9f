import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText, Button, Chip, Row, Stack } from '@/components/ui';

import {
  formatSummaryTime,
  parseSummaryTime,
  serializeSummaryTime,
  SUGGESTED_SUMMARY_TIMES,
} from './summaryTimes';

type SummaryTimeFormProps = { initialTime: string; onSave: (time: string) => void };

export function SummaryTimeForm({ initialTime, onSave }: SummaryTimeFormProps): ReactElement {
  const [time, setTime] = useState(initialTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const pickerProps = {
    mode: 'time',
    value: parseSummaryTime(time),
    onValueChange: (_event: unknown, date: Date) => setTime(serializeSummaryTime(date)),
  } as const;

  function openPicker(): void {
    // As a component, Android's dialog would return to `value` on every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsPickerOpen(true);
  }

  return (
    <Stack gap="xl">
      <Stack gap="xs">
        <AppText variant="price" align="center" aria-live="polite" tabular>
          {formatSummaryTime(time)}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          What moved in your watchlist, on trading days
        </AppText>
      </Stack>
      <Row gap="sm" justify="center" wrap>
        {SUGGESTED_SUMMARY_TIMES.map((suggestion) => (
          <Chip
            key={suggestion.time}
            kind="toggle"
            label={suggestion.title}
            selected={suggestion.time === time}
            onPress={() => setTime(suggestion.time)}
          />
        ))}
        <Chip label="Other time" icon="time-outline" onPress={openPicker} />
      </Row>
      {isPickerOpen && (
        <Stack align="center">
          <DateTimePicker {...pickerProps} display="spinner" />
        </Stack>
      )}
      <Button label="Save time" onPress={() => onSave(time)} />
    </Stack>
  );
}
