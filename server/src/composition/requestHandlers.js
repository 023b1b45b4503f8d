// One line per request type. modules/requests/requestRegistry.js documents a handler.
export {cancellationHandler} from '../modules/cancellation/cancellation.handler.js';
export {punchCorrectionHandler} from '../modules/attendance/punchCorrection.handler.js';
export {claimHandler} from '../modules/claims/claims.handler.js';
export {leaveHandler} from '../modules/leave/leave.handler.js';
export {mileageHandler} from '../modules/mileage/mileage.handler.js';
export {overtimeHandler} from '../modules/overtime/overtime.handler.js';
