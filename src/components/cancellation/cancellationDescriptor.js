import {getTargetNoun} from '../../utils/cancellation/cancellationText';
import {CancellationTarget} from './CancellationTarget';

export const cancellationDescriptor = {
  type: 'cancellation',
  sortOrder: 90,
  label: 'Cancellation',
  noun: 'Cancellation',
  icon: 'slash',
  DetailSections: CancellationTarget,
  summarizeRequest: ({targetType, targetSummary}) => ({
    title: `Cancel ${getTargetNoun(targetType)}`,
    details: [targetSummary],
  }),
  describeFields: ({targetSummary, reason}) => ({
    caption: targetSummary,
    fields: {Reason: reason},
  }),
};
