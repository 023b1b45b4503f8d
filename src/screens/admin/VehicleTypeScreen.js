import {nanoid} from '@reduxjs/toolkit';
import {
  getFirstVehicleTypeId,
  vehicleTypeSchema,
} from '@tallyday/domain/mileage/vehicleType';
import {useState} from 'react';
import {FormInput} from '../../components/forms/FormInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {ConfirmButton} from '../../components/ui/ConfirmButton';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {settingsEndpoints} from '../../services/settings.service';

const path = '/admin/vehicle-types';

/** Renames or deletes `vehicleType`, or adds one and goes on to its rate. */
export function VehicleTypeScreen({navigation, route}) {
  const {id, name = ''} = route.params?.vehicleType ?? {};
  const {company} = useProfile();
  const [idempotencyKey] = useState(() => nanoid());
  const [saveEntry] = settingsEndpoints.saveCatalogEntry.useMutation();
  const [deleteEntry] = settingsEndpoints.deleteCatalogEntry.useMutation();
  const form = useValidatedForm({
    defaultValues: {name},
    schema: vehicleTypeSchema,
    onSubmit: fields =>
      saveEntry({path, id, idempotencyKey, ...fields}).unwrap(),
    onSuccess: vehicleType =>
      id
        ? form.closeScreen(`${vehicleType.name} saved`)
        : form.closeScreen(`${vehicleType.name} added`, () =>
            navigation.replace('VehicleRates', {vehicleType}),
          ),
  });

  async function confirmDeletion() {
    await deleteEntry({path, id}).unwrap();
    form.closeScreen(`${name} deleted`);
  }

  const isDeletable = Boolean(id) && id !== getFirstVehicleTypeId(company.id);
  return (
    <FormScreen form={form} title={`${id ? 'Edit' : 'Add'} vehicle type`}>
      <FormInput
        form={form}
        name="name"
        label="Name"
        placeholder="For example, Motorbike"
        autoComplete="off"
      />
      {isDeletable && !form.isSubmitting && (
        <ConfirmButton
          icon="trash-2"
          label="Delete vehicle type"
          title={`Delete ${name}?`}
          message="Nobody can log a trip with it any more. Existing trips stay as they are."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
