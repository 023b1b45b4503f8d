import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {AppText} from './AppText';
import {IconAction} from './IconAction';

const getSideWidth = ({$hasAction}) => ($hasAction ? 84 : 44);

// Equal sides keep the title centred. This one shrinks before a long title does.
const StartSide = styled.View`
  flex: 1 1000 ${getSideWidth}px;
  min-width: ${({theme}) => theme.sizes.touchTarget}px;
`;

const EndSide = styled.View`
  flex: 1 0 auto;
  align-items: flex-end;
  min-width: ${getSideWidth}px;
  padding-right: ${({theme}) => theme.spacing.sm}px;
`;

export function ScreenHeader({title, action}) {
  const navigation = useNavigation();
  return (
    <>
      <StartSide $hasAction={Boolean(action)}>
        <IconAction
          icon="chevron-left"
          size={26}
          label="Back"
          onPress={navigation.goBack}
        />
      </StartSide>
      <AppText role="heading" variant="title" align="center" numberOfLines={2}>
        {title}
      </AppText>
      <EndSide $hasAction={Boolean(action)}>{action}</EndSide>
    </>
  );
}
