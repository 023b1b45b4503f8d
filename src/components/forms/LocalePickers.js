import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {accountEndpoints} from '../../services/account.service';
import {formatTimeZone, joinDetails} from '../../utils/common/text';
import {OptionPicker} from './OptionPicker';

/** The `currency` and `timeZone` fields of `form`. */
export function LocalePickers({form, currencyHint, timeZoneHint}) {
  const query = useCachedQuery(accountEndpoints.getLocaleOptions);
  const [currency, timeZone] = useWatch({
    control: form.control,
    name: ['currency', 'timeZone'],
  });
  const {currencyOptions, timeZoneOptions} = useMemo(() => {
    const {currencies = [], timeZoneDetails = []} = query.data ?? {};
    return {
      currencyOptions: currencies.map(({code, name}) => ({
        value: code,
        label: `${name} (${code})`,
      })),
      timeZoneOptions: timeZoneDetails.map(
        ({name, countryName, cities, aliases}) => ({
          value: name,
          label: formatTimeZone(name),
          subtitle: joinDetails(countryName, cities.join(', ')),
          keywords: aliases.map(formatTimeZone),
        }),
      ),
    };
  }, [query.data]);
  return (
    <>
      <OptionPicker
        form={form}
        name="currency"
        label="Currency"
        hint={currencyHint}
        options={currencyOptions}
        valueText={currency}
        query={query}
      />
      <OptionPicker
        form={form}
        name="timeZone"
        label="Time zone"
        hint={timeZoneHint}
        options={timeZoneOptions}
        valueText={formatTimeZone(timeZone)}
        query={query}
      />
    </>
  );
}
