import {MAX_NAME_LENGTH} from '@tallyday/domain/common/validation';
import {FeatherIcon} from './FeatherIcon';
import {InputBox, InputText} from '../forms/InputBox';
import {IconAction} from './IconAction';

export function SearchInput({label, value, onChange}) {
  return (
    <InputBox style={{paddingLeft: 14}}>
      <FeatherIcon name="search" color="tertiary" />
      <InputText
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value ? (
        <IconAction
          icon="x"
          size={18}
          color="secondary"
          label="Clear search"
          onPress={() => onChange('')}
        />
      ) : null}
    </InputBox>
  );
}
