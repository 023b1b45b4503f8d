import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';

/** The form of the route's `type`. `useRequestForm` reads the other params. */
export function RequestFormScreen({route}) {
  const descriptor = getRequestDescriptor(route.params.type);
  return <descriptor.Form descriptor={descriptor} />;
}
