// Runs in a child process that exits when idle, because date-holidays takes 40 MiB.
import {listHolidayDates} from '@tallyday/domain/holidays/publicHolidays';
import Holidays from 'date-holidays';

const LANGUAGE = 'en';

function listPlaces(namesByCode = {}) {
  return Object.entries(namesByCode)
    .map(([code, name]) => ({code, name}))
    .sort((left, right) => left.name.localeCompare(right.name, LANGUAGE));
}

const findCode = (places, code) =>
  places.find(place => place.code.toUpperCase() === code?.toUpperCase())
    ?.code ?? null;

/** In the result, `country` or `region` is null if the library does not know it. */
export default function findPublicHolidays(query) {
  const {year} = query;
  const library = new Holidays();
  const countries = listPlaces(library.getCountries(LANGUAGE));
  const country = findCode(countries, query.country);
  const regions = country
    ? listPlaces(library.getStates(country, LANGUAGE))
    : [];
  const region = findCode(regions, query.region);
  const holidays = country
    ? new Holidays({country, state: region ?? undefined}).getHolidays(
        year,
        LANGUAGE,
      )
    : [];
  return {
    year,
    country,
    region,
    countries,
    regions,
    holidays: listHolidayDates(holidays, year),
  };
}
