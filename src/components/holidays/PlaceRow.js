import {useState} from 'react';
import {ListRow} from '../ui/ListRow';
import {OptionSheet} from '../ui/OptionSheet';

/** Picks the `code` of one of `places`, `[{code, name}]`. */
export function PlaceRow({label, places, code, onSelect}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        titleColor="secondary"
        value={places.find(place => place.code === code)?.name ?? 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={places.map(place => ({
            value: place.code,
            label: place.name,
          }))}
          value={code}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
