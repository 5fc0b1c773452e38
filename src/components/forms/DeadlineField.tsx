import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { formatDateTime, getLanguageTag } from '@/i18n/format';
import { getDeadlineMs, type Deadline } from '@lichthof/domain/core/deadline';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { useServerNowMs } from '@/queries/core/serverClock';
import { useTheme } from '@/theme/theme';
import { SelectField } from './SelectField';

interface DeadlineFieldProps {
  label: string;
  value: Deadline;
  onChange: (deadline: Deadline) => void;
  presets: { label: string; durationMs: number }[];
  minDurationMs: number;
  maxDurationMs: number;
  error?: string;
}

interface PickerRange {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/** Android has no combined picker, so the date dialog leads to the time dialog. */
function openAndroidPickers(range: PickerRange, onPick: (date: Date) => void): void {
  Keyboard.dismiss();
  DateTimePickerAndroid.open({
    ...range,
    mode: 'date',
    onValueChange: (_dateEvent, day) =>
      DateTimePickerAndroid.open({
        value: day,
        mode: 'time',
        is24Hour: true,
        onValueChange: (_timeEvent, date) => onPick(date),
      }),
  });
}

/** Chooses a deadline by preset or with the native picker, relative to the server's clock. */
export function DeadlineField({
  label,
  value,
  onChange,
  presets,
  minDurationMs,
  maxDurationMs,
  error,
}: DeadlineFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nowMs = useServerNowMs(MINUTE_MS);
  const deadlineMs = getDeadlineMs(value, nowMs);
  const range = {
    value: new Date(deadlineMs),
    minimumDate: new Date(nowMs + minDurationMs),
    maximumDate: new Date(nowMs + maxDurationMs),
  };
  const selectDate = (date: Date): void => onChange({ atMs: startOfMinute(date).getTime() });

  function openPicker(): void {
    if (Platform.OS === 'android') openAndroidPickers(range, selectDate);
    else setIsSheetOpen(true);
  }

  return (
    <Column gap={10}>
      <SelectField
        label={label}
        valueLabel={formatDateTime(deadlineMs)}
        icon={CalendarClock}
        error={error}
        onPress={openPicker}
      />
      <Row wraps>
        {presets.map(({ label: presetLabel, durationMs }) => (
          <Chip
            key={durationMs}
            label={presetLabel}
            isSelected={'durationMs' in value && value.durationMs === durationMs}
            onPress={() => onChange({ durationMs })}
          />
        ))}
      </Row>
      {isSheetOpen && (
        <Sheet title={label} hasFixedContent onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...range}
            mode="datetime"
            display="spinner"
            locale={getLanguageTag()}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => selectDate(date)}
          />
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </Column>
  );
}
