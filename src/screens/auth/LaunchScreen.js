import {AuthLayout} from '../../components/auth/AuthLayout';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {TextAction} from '../../components/ui/TextAction';
import {APP_NAME, APP_TAGLINE} from '../../config/constants';
import {useServices} from '../../hooks/common/useServices';

/** Shows while the session is restored and, after a first sign-in, the profile loads. */
export function LaunchScreen({profileQuery}) {
  const {httpClient} = useServices();
  return (
    <AuthLayout title={APP_NAME} subtitle={APP_TAGLINE}>
      <QueryBoundary query={profileQuery} hasBanner={false}>
        {() => null}
      </QueryBoundary>
      {profileQuery.error && (
        <TextAction label="Sign out" onPress={httpClient.endSession} />
      )}
    </AuthLayout>
  );
}
