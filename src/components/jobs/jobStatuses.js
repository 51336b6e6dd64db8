/** The tone and icon of each job status, shared by badges and pins. */
export const JOB_STATUS_APPEARANCES = {
  draft: {tone: 'neutral', icon: 'pencil-outline'},
  assigned: {tone: 'info', icon: 'account-check-outline'},
  in_progress: {tone: 'progress', icon: 'progress-clock'},
  completed: {tone: 'success', icon: 'check-circle-outline'},
  cancelled: {tone: 'cancelled', icon: 'close-circle-outline'},
};
