import {formatMoney} from '@tallyday/domain/common/format';
import {listReviewFlags} from '@tallyday/domain/pay/reviewFlags';
import {LINE_FLAGS} from '../../utils/pay/lineFlags';
import {summarizePayLine} from '../../utils/pay/payText';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';

export function PayLineRow({line, onPress}) {
  return (
    <ListRow
      leading={<InitialsAvatar name={line.employeeName} />}
      title={line.employeeName}
      subtitle={summarizePayLine(line)}
      badges={listReviewFlags(line)
        .map(flag => LINE_FLAGS[flag])
        .map(({getBadgeLabel, tone}) => ({label: getBadgeLabel(line), tone}))}
      value={formatMoney(line.net, line)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
