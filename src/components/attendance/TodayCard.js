import {useNavigation} from '@react-navigation/native';
import {ActionButton} from '../ActionButton';
import {Card} from '../Card';
import {QueryBoundary} from '../QueryBoundary';
import {Stack} from '../Stack';

export function TodayCard({homeQuery}) {
  const navigation = useNavigation();
  const kind = homeQuery.data?.nextPunchKind ?? 'in or out';
  return (
    <>
      <QueryBoundary query={homeQuery}>{() => null}</QueryBoundary>
      <Card>
        <Stack padding="lg">
          <ActionButton
            label={`Clock ${kind}`}
            onPress={() => navigation.navigate('Punch')}
          />
        </Stack>
      </Card>
    </>
  );
}
