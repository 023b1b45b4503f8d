// One line per request type. requestTypes.js documents a descriptor.
export {cancellationRequest} from '../cancellation/cancellationRequest.js';
export {punchCorrectionRequest} from '../attendance/punchCorrectionRequest.js';
export {claimRequest} from '../claims/claimRequest.js';
export {leaveRequest} from '../leave/leaveRequest.js';
export {mileageRequest} from '../mileage/mileageRequest.js';
export {overtimeRequest} from '../overtime/overtimeRequest.js';
