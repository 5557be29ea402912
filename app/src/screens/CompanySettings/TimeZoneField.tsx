import { formatDateTime, isValidTimeZone, joinPhrases } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { RadioGroup } from '../../components/form/RadioGroup';
import { SearchField } from '../../components/form/SearchField';
import { Text } from '../../components/ui/Text';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { selectNow, useAppSelector } from '../../store';
import { getTimeZoneLabel, searchTimeZones } from './timeZoneSearch';

interface TimeZoneFieldProps {
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

/** Offers the chosen zone and the device's, or the results of a search. */
export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps): ReactNode {
  const now = useAppSelector(selectNow);
  const deviceTimeZone = usePlatformServices().deviceClock.getTimeZone();
  const [initialValue] = useState(value);
  const [query, setQuery] = useState('');
  const timeZones = query.trim()
    ? searchTimeZones(query)
    : [...new Set([initialValue, deviceTimeZone, value])].filter(isValidTimeZone);
  const options = timeZones.map((timeZone) => ({
    value: timeZone,
    label: getTimeZoneLabel(timeZone),
    description: joinPhrases([
      formatDateTime(now, { now, timeZone }),
      timeZone === deviceTimeZone && 'this device',
    ]),
  }));

  return (
    <>
      <SearchField label="Search city or country" value={query} onChangeText={setQuery} />
      {options.length > 0 ? (
        <RadioGroup
          label="Time zone"
          isLabelHidden
          options={options}
          value={value}
          error={error}
          onChange={(timeZone) => {
            onChange(timeZone);
            setQuery('');
          }}
        />
      ) : (
        <Text role="status" tone="neutral">
          No match. Try the country’s full name, or its largest city.
        </Text>
      )}
    </>
  );
}
