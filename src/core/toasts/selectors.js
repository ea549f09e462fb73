export const selectToast = state => state.toasts.current
