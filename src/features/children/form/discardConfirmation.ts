export const DISCARD_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'Your changes will be lost.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
