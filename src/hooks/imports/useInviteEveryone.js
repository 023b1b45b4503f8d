import {formatCount} from '@tallyday/domain/common/format';
import {importEndpoints} from '../../services/imports.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {useCachedQuery} from '../common/useCachedQuery';

export function useInviteEveryone() {
  const {data} = useCachedQuery(importEndpoints.getInvitationSummary);
  const [sendInvitations] = importEndpoints.inviteEveryone.useMutation();
  return {
    uninvitedCount: data?.uninvitedCount ?? 0,
    async inviteEveryone() {
      const {invitedCount} = await sendInvitations().unwrap();
      showSuccessToast(
        invitedCount > 0
          ? `Sending ${formatCount(invitedCount, 'invitation')}`
          : 'Everyone has been invited',
      );
    },
  };
}
