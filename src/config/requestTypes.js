// One line per request type. utils/requests/requestDescriptors.js lists the properties.
export {cancellationDescriptor} from '../components/cancellation/cancellationDescriptor';
export {punchCorrectionDescriptor} from '../components/attendance/punchCorrectionDescriptor';
export {claimDescriptor} from '../components/claims/claimDescriptor';
export {leaveDescriptor} from '../components/leave/leaveDescriptor';
export {mileageDescriptor} from '../components/mileage/mileageDescriptor';
export {overtimeDescriptor} from '../components/overtime/overtimeDescriptor';
