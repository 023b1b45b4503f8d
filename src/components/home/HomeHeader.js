import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {APP_NAME} from '../../config/constants';
import {useProfile} from '../../hooks/profile/useProfile';
import {AppText} from '../ui/AppText';
import {BrandMark} from '../ui/BrandMark';
import {IconAction} from '../ui/IconAction';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {Stack} from '../ui/Stack';

const MAX_SHOWN_COUNT = 9;

const Container = styled(Stack)`
  padding: 0 ${({theme}) => `${theme.spacing.sm}px 0 ${theme.spacing.md}px`};
`;

const CountBubble = styled.View`
  position: absolute;
  top: 3px;
  right: 1px;
  min-width: 18px;
  padding: 1px 4px;
  border-radius: 9px;
  background-color: ${({theme}) => theme.colors.dangerButton};
`;

export function HomeHeader({unreadCount = 0}) {
  const navigation = useNavigation();
  const {employee} = useProfile();
  return (
    <Container isRow flex={1} gap="xs">
      <Stack isRow flex={1} gap="sm">
        <BrandMark size={28} />
        <AppText variant="title">{APP_NAME}</AppText>
      </Stack>
      <IconAction
        icon="bell"
        label={
          unreadCount > 0
            ? `Notifications, ${unreadCount} unread`
            : 'Notifications'
        }
        onPress={() => navigation.navigate('Notifications')}>
        {unreadCount > 0 && (
          <CountBubble>
            <AppText
              variant="badge"
              color="onButton"
              align="center"
              allowFontScaling={false}>
              {unreadCount > MAX_SHOWN_COUNT
                ? `${MAX_SHOWN_COUNT}+`
                : unreadCount}
            </AppText>
          </CountBubble>
        )}
      </IconAction>
      <IconAction
        label="Account"
        onPress={() => navigation.navigate('Account')}>
        <InitialsAvatar name={employee.name} size={34} />
      </IconAction>
    </Container>
  );
}
