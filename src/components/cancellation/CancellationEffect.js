import {useProfile} from '../../hooks/profile/useProfile';
import {cancellationEndpoints} from '../../services/cancellation.service';
import {
  describeDayEffect,
  describePayEffect,
} from '../../utils/cancellation/cancellationText';
import {Banner} from '../ui/Banner';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Spinner} from '../ui/Spinner';
import {Stack} from '../ui/Stack';

/** What cancelling the request `id`, or its given dates, would change; or approving it, if it is a cancellation. */
export function CancellationEffect({title, id, startDate, endDate}) {
  const {company} = useProfile();
  const {
    currentData: effect,
    error,
    isFetching,
    refetch,
  } = cancellationEndpoints.getCancellationEffect.useQuery({
    id,
    startDate,
    endDate,
  });
  if (error && !isFetching) {
    return error.statusCode < 500 ? (
      <Banner tone="warning" message={error.message} />
    ) : (
      <Banner
        icon="cloud-off"
        message="Could not check what this changes."
        action={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  return (
    <ListSection title={title}>
      {!effect && (
        <Stack padding="lg">
          <Spinner />
        </Stack>
      )}
      {effect?.days > 0 && (
        <ListRow icon="sun" {...describeDayEffect(effect)} />
      )}
      {effect && (
        <ListRow icon="credit-card" {...describePayEffect(effect, company)} />
      )}
    </ListSection>
  );
}
