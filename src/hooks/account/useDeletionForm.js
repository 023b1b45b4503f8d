import {REQUEST_TIMEOUT_MS} from '../../config/constants';
import {setPendingDeletion} from '../../store/account/accountDeletionSlice';
import {eraseEmployeeData} from '../../store/account/eraseEmployeeData';
import {showSuccessToast} from '../../utils/ui/toast';
import {useServices} from '../common/useServices';
import {useValidatedForm} from '../forms/useValidatedForm';
import {useProfile} from '../profile/useProfile';

/** A `useValidatedForm` whose `endpoint` deletes the caller's sign-in. It then signs out and erases their data on this phone. */
export function useDeletionForm({endpoint, successMessage, ...formOptions}) {
  const services = useServices();
  const {dispatch} = services.store;
  const employeeId = useProfile().employee.id;
  const [sendDeletion] = endpoint.useMutation();
  return useValidatedForm({
    ...formOptions,
    async onSubmit(input) {
      dispatch(
        setPendingDeletion({
          employeeId,
          timeoutAt: Date.now() + REQUEST_TIMEOUT_MS,
        }),
      );
      const {error} = await sendDeletion(input);
      if (error?.statusCode < 500) {
        dispatch(setPendingDeletion(null));
      }
      if (error) {
        throw error;
      }
      await services.httpClient.endSession();
      await eraseEmployeeData(services, employeeId);
      showSuccessToast(successMessage);
    },
  });
}
