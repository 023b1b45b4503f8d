import {formatDateNear} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';

/** The second argument of a descriptor's `summarizeRequest` and `describeFields`. */
export function useRequestFormatting() {
  const {company} = useProfile();
  const {today} = useCompanyClock();
  return {
    company,
    today,
    formatDay: date => date && formatDateNear(date, today),
  };
}
