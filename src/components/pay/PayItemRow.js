import {formatDateNear} from '@tallyday/domain/common/format';
import {describePayItem} from '../../utils/pay/payText';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';

export function PayItemRow({line, item, onPress}) {
  const {value, detail, badge} = describePayItem(line, item);
  return (
    <ListRow
      title={item.description}
      subtitle={joinDetails(formatDateNear(item.date, line.month), detail)}
      badges={[
        item.isCarriedOver && {label: 'Carried over', tone: 'info'},
        badge,
      ].filter(Boolean)}
      value={value}
      onPress={onPress}
    />
  );
}
