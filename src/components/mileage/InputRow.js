import {View} from 'react-native';
import styled from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {Badge} from '../ui/Badge';
import {FeatherIcon} from '../ui/FeatherIcon';
import {IconAction} from '../ui/IconAction';
import {Stack} from '../ui/Stack';

const Row = styled(Stack)`
  padding: 0 ${({$hasAction}) => ($hasAction ? 0 : 14)}px 0 14px;
`;

const Inputs = styled(Stack)`
  padding: ${({theme}) => theme.spacing.sm}px 0 0
    ${({theme}) => theme.spacing.md}px;
`;

const Notes = styled(Stack)`
  padding: 0 14px ${({theme}) => theme.spacing.sm}px 42px;
`;

/**
 * A row of `InlineInput`s in a `ListSection`, above a `warning` and the errors of
 * the field `name` and its subfields. `action` has the props of an `IconAction`.
 */
export function InputRow({form, name, icon, action, warning, children}) {
  const errors = form.errors.filter(error =>
    `${error.name}.`.startsWith(`${name}.`),
  );
  return (
    <View>
      <Row isRow $hasAction={Boolean(action)}>
        <FeatherIcon
          name={icon}
          size={16}
          color={errors.length > 0 ? 'danger' : 'accent'}
        />
        <Inputs isRow flex={1} gap="sm">
          {children}
        </Inputs>
        {action && <IconAction size={16} color="tertiary" {...action} />}
      </Row>
      {(Boolean(warning) || errors.length > 0) && (
        <Notes align="flex-start" gap="xs">
          {warning ? <Badge tone="warning" label={warning} /> : null}
          {errors.map(error => (
            <AppText
              key={error.name}
              role="alert"
              variant="detail"
              color="danger">
              {error.message}
            </AppText>
          ))}
        </Notes>
      )}
    </View>
  );
}
