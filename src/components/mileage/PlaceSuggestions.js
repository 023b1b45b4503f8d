import {ScrollView} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {PressTarget} from '../ui/PressTarget';

// The border in the card's colour makes the chip look smaller than its touch target.
const Chip = styled(PressTarget)`
  justify-content: center;
  max-width: 220px;
  padding: 0 ${({theme}) => theme.spacing.md}px;
  border: 4px solid ${({theme}) => theme.colors.surface};
  border-radius: 22px;
  background-color: ${({theme}) => theme.tones.accent.tint};
`;

export function PlaceSuggestions({places, onSelect}) {
  const {spacing} = useTheme();
  return (
    places.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{
          paddingHorizontal: spacing.sm,
          paddingBottom: spacing.sm,
        }}>
        {places.map(place => (
          <Chip
            key={place}
            aria-label={`Use ${place}`}
            onPress={() => onSelect(place)}>
            <AppText variant="status" color="accent" numberOfLines={1}>
              {place}
            </AppText>
          </Chip>
        ))}
      </ScrollView>
    )
  );
}
