import {getYear} from '@tallyday/domain/common/dates';
import {formatCount} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {Linking} from 'react-native';
import {HolidayChoiceRow} from '../../components/holidays/HolidayChoiceRow';
import {HolidayCorrectionSheet} from '../../components/holidays/HolidayCorrectionSheet';
import {PlaceRow} from '../../components/holidays/PlaceRow';
import {LockedMonthBanner} from '../../components/terms/LockedMonthBanner';
import {ActionButton} from '../../components/ui/ActionButton';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListSection} from '../../components/ui/ListSection';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {TextAction} from '../../components/ui/TextAction';
import {useAction} from '../../hooks/common/useAction';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useHolidaySelection} from '../../hooks/holidays/useHolidaySelection';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {holidayEndpoints} from '../../services/holidays.service';
import {showSuccessToast} from '../../utils/ui/toast';

const CREDIT =
  'Check the dates against the official list. They are adapted from date-holidays, by commenthol and Wikipedia’s contributors, under CC BY-SA 4.0.';
const LICENCE_URL =
  'https://github.com/commenthol/date-holidays/blob/master/LICENSE';

export function HolidayImportScreen({navigation}) {
  const currentYear = getYear(useCompanyClock().today);
  const [params, setParams] = useState({year: currentYear});
  const [correctedHoliday, setCorrectedHoliday] = useState(null);
  const query = useCachedQuery(holidayEndpoints.listPublicHolidays, params);
  const {holidays, storedDates, editHoliday} = useHolidaySelection(
    query.data?.holidays,
  );
  const selection = holidays.filter(item => item.isTicked && !item.isStored);
  const countText = formatCount(selection.length, 'holiday');
  const {year} = params;

  const [addHolidays] = holidayEndpoints.addHolidays.useMutation();
  const [openLicence] = useAction(() => Linking.openURL(LICENCE_URL));
  const [saveSelection, isSaving] = useAction(async () => {
    await addHolidays(selection.map(({date, name}) => ({date, name}))).unwrap();
    showSuccessToast(`${countText} added`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const renderContent = ({country, region, countries, regions}) => (
    <>
      <ListSection>
        <PlaceRow
          label="Country"
          places={countries}
          code={country}
          onSelect={code => setParams({year, country: code})}
        />
        {regions.length > 0 && (
          <PlaceRow
            label="Region"
            places={[{code: null, name: 'Nationwide'}, ...regions]}
            code={region}
            onSelect={code => setParams({year, country, region: code})}
          />
        )}
      </ListSection>
      <LockedMonthBanner
        date={
          holidays
            .filter(({isStored}) => !isStored)
            .map(({date}) => date)
            .sort()[0]
        }
        message="Dates up to then start unticked. If you tick one, any difference in pay becomes a correction."
      />
      <ListSection title="Tick your days off" footnote={CREDIT}>
        {holidays.map(holiday => (
          <HolidayChoiceRow
            key={holiday.id}
            holiday={holiday}
            onToggle={() => editHoliday(holiday, {isTicked: !holiday.isTicked})}
            onCorrect={() => setCorrectedHoliday(holiday)}
          />
        ))}
      </ListSection>
      {holidays.length > 0 ? (
        <TextAction label="Sources and licence" onPress={openLicence} />
      ) : (
        <EmptyPlaceholder
          icon="flag"
          title={country ? `No holidays known for ${year}` : 'Choose a country'}
          message="You can also go back and add each holiday yourself."
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title="Public holidays"
      footer={
        <ActionButton
          label={selection.length > 0 ? `Add ${countText}` : 'Add holidays'}
          isDisabled={selection.length === 0}
          isBusy={isSaving}
          onPress={saveSelection}
        />
      }>
      <SegmentedControl
        label="Year"
        options={[currentYear, currentYear + 1].map(value => ({
          value,
          label: String(value),
        }))}
        value={year}
        onChange={value => setParams({...params, year: value})}
      />
      <QueryBoundary query={query}>{renderContent}</QueryBoundary>
      {correctedHoliday && (
        <HolidayCorrectionSheet
          holiday={correctedHoliday}
          takenDates={selection
            .filter(({id}) => id !== correctedHoliday.id)
            .map(({date}) => date)
            .concat(storedDates)}
          onSave={values =>
            editHoliday(correctedHoliday, {...values, isTicked: true})
          }
          onClose={() => setCorrectedHoliday(null)}
        />
      )}
    </ScreenLayout>
  );
}
