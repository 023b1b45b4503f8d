import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {AppText} from './AppText';
import {IconAction} from './IconAction';

// Equal sides keep the title centred.
const Side = styled.View`
  flex: 1 0 auto;
  flex-direction: row;
  justify-content: ${({$isEnd}) => ($isEnd ? 'flex-end' : 'flex-start')};
  min-width: ${({$isWide}) => ($isWide ? 84 : 44)}px;
  padding-right: ${({theme, $isEnd}) => ($isEnd ? theme.spacing.sm : 0)}px;
`;

export function ScreenHeader({title, action}) {
  const navigation = useNavigation();
  return (
    <>
      <Side $isWide={Boolean(action)}>
        <IconAction
          icon="chevron-left"
          size={26}
          label="Back"
          onPress={navigation.goBack}
        />
      </Side>
      <AppText role="heading" variant="title" align="center" numberOfLines={1}>
        {title}
      </AppText>
      <Side $isEnd $isWide={Boolean(action)}>
        {action}
      </Side>
    </>
  );
}
