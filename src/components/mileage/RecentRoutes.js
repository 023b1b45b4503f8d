import {listPlaces} from '@tallyday/domain/mileage/route';
import {useState} from 'react';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {mileageEndpoints} from '../../services/mileage.service';
import {joinDetails} from '../../utils/common/text';
import {
  formatRouteTitle,
  formatTripDistance,
} from '../../utils/mileage/tripText';
import {getRecentRouteValues} from '../../utils/mileage/tripValues';
import {FeatherIcon} from '../ui/FeatherIcon';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

const getRouteKey = route => listPlaces(route).join('\n');

/** One tap fills a `useTripForm` with a route. */
export function RecentRoutes({form}) {
  const {distanceUnit} = useProfile().company;
  const {data} = useCachedQuery(mileageEndpoints.listMileageRoutes);
  const [previousRoute, setPreviousRoute] = useState(null);

  function selectRoute(route) {
    form.setRoute(getRecentRouteValues(route, form.values, previousRoute));
    setPreviousRoute(route);
  }

  return (
    <ListSection title="Recent routes">
      {data?.items.map(route => {
        const isSelected = getRouteKey(route) === getRouteKey(form.values);
        return (
          <ListRow
            key={getRouteKey(route)}
            icon={route.isRoundTrip ? 'repeat' : 'navigation'}
            iconTone={isSelected ? 'accent' : 'neutral'}
            title={formatRouteTitle(route)}
            subtitle={joinDetails(
              formatTripDistance(route, distanceUnit),
              route.purpose,
            )}
            subtitleLineCount={2}
            trailing={isSelected && <FeatherIcon name="check" color="accent" />}
            hasChevron={false}
            disabled={!form.isEditable}
            onPress={() => selectRoute(route)}
          />
        );
      })}
    </ListSection>
  );
}
