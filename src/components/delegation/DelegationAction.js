import {useState} from 'react';
import {TextAction} from '../ui/TextAction';
import {DelegationSheet} from './DelegationSheet';

export function DelegationAction() {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <TextAction label="Delegate" onPress={() => setIsEditing(true)} />
      {isEditing && <DelegationSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
