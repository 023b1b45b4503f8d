import {useNavigation} from '@react-navigation/native';
import {formatDate} from '@tallyday/domain/common/format';
import {useState} from 'react';
import styled from 'styled-components/native';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {useProfile} from '../../hooks/profile/useProfile';
import {summarizeRates} from '../../utils/mileage/tripText';
import {AppText} from '../ui/AppText';
import {IconTile} from '../ui/IconTile';
import {PressTarget} from '../ui/PressTarget';
import {RequestTypeSheet} from '../requests/RequestTypeSheet';
import {Stack} from '../ui/Stack';

const Tile = styled(PressTarget)`
  flex: 1 1 ${({$isNarrow}) => ($isNarrow ? 40 : 28)}%;
  gap: ${({theme}) => theme.spacing.sm}px;
  padding: ${({theme}) => theme.spacing.md}px;
  padding-right: ${({theme}) => theme.spacing.xs}px;
  border: 1px solid ${({theme}) => theme.colors.border};
  border-radius: ${({theme}) => theme.radii.lg}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const OWN_RECORD_TILES = [
  {
    title: 'Attendance',
    icon: 'calendar',
    route: ['AttendanceHistory'],
    detail: 'This month',
  },
  {
    title: 'Mileage log',
    icon: 'map',
    route: ['MileageLog'],
    detail: 'Your trips',
  },
];

function describePresence({clockedInCount, headcount}) {
  return clockedInCount === 0
    ? 'Nobody is in'
    : `${clockedInCount} of ${headcount} in`;
}

/** Until `home` loads, each tile describes its screen instead of giving a count. */
function listTiles(profile, home) {
  const {permissions} = profile;
  const actionTile = permissions.includes('decideRequests')
    ? {
        title: 'Approvals',
        icon: 'check-square',
        route: ['Approvals'],
        detail: home ? `${home.pendingApprovalCount} waiting` : 'Your queue',
      }
    : {title: 'New request', icon: 'plus', detail: 'Any type'};
  const hasTeam = permissions.includes('viewTeam');
  const teamTiles = [
    {
      title: 'Team',
      icon: 'users',
      route: ['Team'],
      detail: home?.team ? describePresence(home.team) : 'Today',
    },
    {
      title: 'Dashboard',
      icon: 'bar-chart-2',
      route: ['Dashboard'],
      detail: 'Live',
    },
  ];
  return [
    {
      title: 'Log a trip',
      icon: 'navigation',
      route: ['RequestForm', {type: 'mileage'}],
      detail: summarizeRates(profile) ?? 'No rate yet',
    },
    {
      title: 'Requests',
      icon: 'file-text',
      route: ['MyRequests'],
      detail: home ? `${home.pendingRequestCount} pending` : 'All of yours',
    },
    actionTile,
    ...(hasTeam ? teamTiles : OWN_RECORD_TILES),
    {
      title: 'Payslips',
      icon: 'credit-card',
      route: ['Payslips'],
      detail: home?.latestPayslipMonth
        ? `${formatDate(`${home.latestPayslipMonth}-01`, 'MMM')} is ready`
        : 'By month',
    },
    ...(hasTeam ? OWN_RECORD_TILES : []),
  ];
}

export function HomeTiles({home}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [isChoosingType, setIsChoosingType] = useState(false);
  return (
    <Stack isRow isWrapping gap="sm" align="stretch">
      {listTiles(useProfile(), home).map(({title, icon, detail, route}) => (
        <Tile
          key={title}
          onPress={() =>
            route ? navigation.navigate(...route) : setIsChoosingType(true)
          }
          $isNarrow={isNarrow}>
          <IconTile icon={icon} tone="accent" />
          <Stack>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption">{detail}</AppText>
          </Stack>
        </Tile>
      ))}
      {isChoosingType && (
        <RequestTypeSheet onClose={() => setIsChoosingType(false)} />
      )}
    </Stack>
  );
}
