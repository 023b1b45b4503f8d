import styled from 'styled-components/native';
import {AppText} from './AppText';
import {rowLayout} from './ListRow';

const Container = styled.View`
  ${rowLayout}
`;

const Label = styled(AppText)`
  flex-shrink: 0;
  max-width: 55%;
`;

const Value = styled(AppText)`
  flex: 1;
`;

/** A quiet label with its value, which wraps when it is long. */
export function KeyValueRow({label, value}) {
  return (
    <Container accessible>
      <Label color="secondary">{label}</Label>
      <Value variant="strong" align="right">
        {value}
      </Value>
    </Container>
  );
}
