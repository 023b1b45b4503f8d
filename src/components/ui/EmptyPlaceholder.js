import styled from 'styled-components/native';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {FeatherIcon} from './FeatherIcon';
import {Stack} from './Stack';

const IconCircle = styled.View`
  align-items: center;
  justify-content: center;
  width: 56px;
  height: 56px;
  border-radius: 28px;
  background-color: ${({theme}) => theme.colors.track};
`;

/** `action` holds the props of an `ActionButton`. */
export function EmptyPlaceholder({icon, title, message, action}) {
  return (
    <Stack align="center" gap="lg" padding="xxl">
      <IconCircle>
        <FeatherIcon name={icon} size={24} />
      </IconCircle>
      <Stack gap="xs" style={{alignSelf: 'stretch'}}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && <ActionButton variant="secondary" {...action} />}
    </Stack>
  );
}
