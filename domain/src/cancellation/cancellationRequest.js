export const cancellationRequest = {
  type: 'cancellation',
  sortOrder: 90,
  label: 'Cancellation',
  describeRequest: ({targetSummary}) => targetSummary,
  needsReview: () => true,
};
