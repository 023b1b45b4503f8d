import {formatRoute} from '@tallyday/domain/mileage/trip';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {mileageEndpoints} from '../../services/mileage.service';
import {formatTripDistance} from '../../utils/mileage/tripText';
import {joinDetails} from '../../utils/common/text';
import {getRouteValues} from '../../utils/mileage/tripValues';
import {FeatherIcon} from '../ui/FeatherIcon';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** One tap fills `form` with a route. `values` are its current values. */
export function RecentRoutes({form, values}) {
  const {data} = useCachedQuery(mileageEndpoints.listMileageRoutes);
  return (
    <ListSection title="Recent routes">
      {data?.items.map(route => {
        const title = formatRoute(route);
        const isSelected = title === formatRoute(values);
        return (
          <ListRow
            key={title}
            icon={route.isRoundTrip ? 'repeat' : 'navigation'}
            iconTone={isSelected ? 'accent' : 'neutral'}
            title={title}
            subtitle={joinDetails(formatTripDistance(route), route.purpose)}
            subtitleLineCount={2}
            trailing={isSelected && <FeatherIcon name="check" color="accent" />}
            hasChevron={false}
            disabled={form.isSubmitting || form.isReadOnly}
            onPress={() => form.setValues(getRouteValues(route))}
          />
        );
      })}
    </ListSection>
  );
}
